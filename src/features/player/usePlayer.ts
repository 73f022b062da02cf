import { useShallow } from 'zustand/react/shallow';

import type { PlayerState } from '@/domain/player/types';
import { useSessionStore } from '@/state/session/store';

/** Renders again only when the selection changes, so that a tick redraws the countdown alone. */
export function usePlayer<Selection>(select: (player: PlayerState) => Selection): Selection {
  return useSessionStore(
    useShallow(({ session }) => {
      if (!session) throw new Error('usePlayer() requires a session in the session store.');
      return select(session.player);
    }),
  );
}
