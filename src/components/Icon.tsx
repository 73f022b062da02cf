import { StyleSheet, Text } from 'react-native';

import { useTranslation } from '@/i18n';
import { ICON_CODE_POINTS, ICON_FONT_FAMILY, useTheme, useToneColor, type Tone } from '@/theme';

export type IconName = keyof typeof ICON_CODE_POINTS;

// Media controls are absent on purpose: they keep their direction in right-to-left layouts.
const DIRECTIONAL_ICONS: readonly IconName[] = ['arrow-back', 'chevron-right', 'playlist-add'];

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size, tone = 'default' }: IconProps) {
  const { isRtl } = useTranslation();
  const { sizes } = useTheme();
  const color = useToneColor(tone);
  const side = size ?? sizes.icon;

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { color, fontSize: side, width: side, height: side },
        isRtl && DIRECTIONAL_ICONS.includes(name) && styles.mirrored,
      ]}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT_FAMILY, flexShrink: 0, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
