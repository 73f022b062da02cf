import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// Three labels share one line. iOS shows a larger copy on long press.
const MAX_LABEL_SCALE = 1.3;
// VoiceOver has no tab role. It speaks a button inside a tab bar as "tab, 1 of 3".
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export interface TabBarProps<Key> {
  items: readonly { key: Key; label: string; icon: IconName }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ items, selected, onSelect }: TabBarProps<Key>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={ROLES.bar} collapsable={false} style={styles.tabs}>
        {items.map(({ key, label, icon }) => {
          const isSelected = key === selected;
          return (
            <Touchable
              key={key}
              role={ROLES.tab}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    style={[
                      styles.pill,
                      pressed && styles.pressedPill,
                      isSelected && styles.selectedPill,
                    ]}
                  >
                    <Icon name={icon} tone={isSelected ? 'onAccent' : 'quiet'} />
                  </View>
                  <FittedText
                    variant="captionStrong"
                    align="center"
                    tone={isSelected ? 'default' : 'quiet'}
                    maxFontSizeMultiplier={MAX_LABEL_SCALE}
                    style={styles.label}
                  >
                    {label}
                  </FittedText>
                </>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.card,
    backgroundColor: colors.screen,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.column },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    outlineOffset: -sizes.border,
  },
  pill: {
    paddingHorizontal: spacing.lg + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.screen,
  },
  label: { alignSelf: 'stretch' },
  pressedPill: { backgroundColor: colors.card },
  selectedPill: { backgroundColor: colors.accent },
}));
