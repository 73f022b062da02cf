import { router, useNavigation, useRoute } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';

import { useRemovalBlocker } from './useRemovalBlocker';

/**
 * While `isGuarded`, blocks leaving the screen and reports it to `onAttempt`. A screen that a link
 * has covered cannot ask the user anything, so an attempt brings it back to the top instead.
 */
export function useLeaveGuard(
  isGuarded: boolean,
  onAttempt: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useRemovalBlocker(isGuarded, (action) => {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (coveringCount > 0) router.dismiss(coveringCount);
    else onAttempt(action);
  });
}
