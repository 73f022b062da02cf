import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { PlayerState } from '@/domain/player/types';
import { getServices } from '@/services';
import { useSessionStore } from '@/state/session/store';

/**
 * Renders again only when the selection changes, so that a tick redraws the countdown alone.
 * The store's own hook would render in a microtask, ahead of the speech that the same event starts.
 */
export function usePlayer<Selection>(select: (player: PlayerState) => Selection): Selection {
  const selectShallow = useShallow(select);
  const [selection, setSelection] = useState(() => {
    const { session } = useSessionStore.getState();
    if (!session) throw new Error('usePlayer() requires a session in the session store.');
    return selectShallow(session.player);
  });

  useEffect(() => {
    function updateSelection(): void {
      // A session runs on a locked phone, where animations and clips would only drain the battery.
      if (getServices().device.isInBackground()) return;
      const { session } = useSessionStore.getState();
      if (session) setSelection(selectShallow(session.player));
    }
    updateSelection();
    const unsubscribeFromSession = useSessionStore.subscribe(updateSelection);
    const appStateSubscription = AppState.addEventListener('change', updateSelection);
    return () => {
      unsubscribeFromSession();
      appStateSubscription.remove();
    };
  }, [selectShallow]);

  return selection;
}
