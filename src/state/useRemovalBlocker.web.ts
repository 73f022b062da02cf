import { router, useFocusEffect } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/** The browser's Back button resets the navigator without asking, so it becomes `router.back()`. */
function redirectTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  router.back();
}

export function useRemovalBlocker(
  isGuarded: boolean,
  onAttempt: (action: NavigationAction) => void,
): void {
  usePreventRemove(isGuarded, ({ data }) => onAttempt(data.action));
  useFocusEffect(
    useCallback(() => {
      if (isGuarded) window.navigation?.addEventListener('navigate', redirectTraversal);
      return () => window.navigation?.removeEventListener('navigate', redirectTraversal);
    }, [isGuarded]),
  );
}
