import { router } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

import { usePlayerRequestCount } from '@/state/navigation';
import { isSessionOpen, useSessionStore } from '@/state/session/store';

/**
 * Keeps exactly one Player in the stack while a session is open. A shortcut can start a session
 * with no screen.
 */
export function PlayerOpener({ routeNames }: { routeNames: readonly string[] }) {
  const isOpen = useSessionStore(({ session }) => isSessionOpen(session));
  // Opening is deferred, so that the Player's first render does not delay the first spoken word.
  const needsPlayer = useDeferredValue(isOpen) && isOpen;
  const requestCount = usePlayerRequestCount();
  const hasPlayer = routeNames.includes('player');
  // The start link must leave first. Under the Player, it would start again when uncovered.
  const isStartLinkOnTop = routeNames.at(-1) === 'start';

  useEffect(() => {
    if (!needsPlayer || isStartLinkOnTop) return;
    if (hasPlayer) router.dismissTo('/player');
    else router.navigate('/player');
  }, [needsPlayer, isStartLinkOnTop, hasPlayer, requestCount]);

  return null;
}
