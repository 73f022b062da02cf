import type { ViewStyle } from 'react-native';

import type { Theme } from '@/theme';

/** An inset shadow rather than a border, so that selecting a card does not move its content. */
export function getSelectionOutline({ colors, sizes }: Theme): ViewStyle {
  return { boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.primary}` };
}
