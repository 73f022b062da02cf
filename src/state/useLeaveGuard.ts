import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

/** While `isGuarded`, blocks every way of leaving the screen and reports it to `onAttempt`. */
export function useLeaveGuard(
  isGuarded: boolean,
  onAttempt: (action: NavigationAction) => void,
): void {
  usePreventRemove(isGuarded, ({ data }) => onAttempt(data.action));
}
