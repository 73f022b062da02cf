import type { ViewProps } from 'react-native';

/** Props for a screen's root view. Phones move focus between screens themselves. */
export function useScreenFocus(): ViewProps {
  return {};
}
