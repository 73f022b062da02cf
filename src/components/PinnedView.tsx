import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '@/theme';

/** In points. Text may reach 140% in a window 568 high, and 200% in one 800 high. */
const WINDOW_HEIGHT_PER_FONT_SCALE = 400;

/** A part of a screen that does not scroll. It limits its text size, to leave room for the rest. */
export function PinnedView(viewProps: ViewProps) {
  const { height } = useWindowDimensions();
  return (
    <MaxFontScaleContext value={Math.max(1, height / WINDOW_HEIGHT_PER_FONT_SCALE)}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
