import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme, useToneColor, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

// Media controls are absent on purpose: they keep their direction in right-to-left layouts.
const DIRECTIONAL_ICONS: ReadonlySet<IconName> = new Set<IconName>([
  'arrow-back',
  'arrow-forward',
  'chevron-left',
  'chevron-right',
  'open-in-new',
  'undo',
  'redo',
  'list',
  'playlist-add',
  'trending-up',
  'trending-down',
  'trending-flat',
]);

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

  // The fixed box keeps the layout still while the icon font loads.
  return (
    <View
      aria-hidden
      style={[
        { width: side, height: side },
        isRtl && DIRECTIONAL_ICONS.has(name) && styles.mirrored,
      ]}
    >
      <MaterialIcons name={name} size={side} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
