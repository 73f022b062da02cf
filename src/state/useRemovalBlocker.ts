import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

export function useRemovalBlocker(
  isGuarded: boolean,
  onAttempt: (action: NavigationAction) => void,
): void {
  usePreventRemove(isGuarded, ({ data }) => onAttempt(data.action));
}
