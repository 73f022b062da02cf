import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import {
  createStyles,
  estimateWordWidth,
  getLongestWordLength,
  SurfaceContext,
  useFillColor,
  useFontScale,
  useIsVeryNarrow,
  useSurface,
  useTheme,
} from '@/theme';

import { Checkbox } from './Checkbox';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Radio } from './Radio';
import { getSelectionOutline } from './selectionOutline';
import { Touchable } from './Touchable';

export interface RowProps extends Omit<ViewProps, 'children'> {
  title: string;
  /** The language of `title`, where it differs from the interface's. */
  titleLanguage?: string;
  subtitle?: string;
  /** An icon in a circle, in place of `leading`. */
  icon?: IconName;
  /** Decoration, which very large text replaces. */
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  variant?: 'plain' | 'card';
  /** A lower row, for a long list of one-line titles. */
  compact?: boolean;
  destructive?: boolean;
  /** Roles checkbox and radio draw their mark from `selected`. */
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleLanguage,
  subtitle,
  icon,
  leading,
  trailing,
  chevron = false,
  variant = 'plain',
  compact = false,
  destructive = false,
  role = 'button',
  selected = false,
  disabled,
  onPress,
  style,
  ...viewProps
}: RowProps) {
  const styles = useStyles();
  const fillStyle = { backgroundColor: useFillColor() };
  const minTitleWidth = useMinTitleWidth(title, subtitle);
  const isVeryNarrow = useIsVeryNarrow();
  const parentSurface = useSurface();
  const isCard = variant === 'card';
  const restingSurface = isCard ? 'card' : parentSurface;
  const bodyStyle = [styles.body, isCard && styles.cardBody, compact && styles.compactBody];

  const decoration = icon ? (
    <IconTile icon={icon} variant={destructive ? 'dangerTint' : 'secondary'} />
  ) : (
    leading
  );
  const content = (
    <>
      {role === 'radio' && <Radio checked={selected} />}
      {!isVeryNarrow && decoration}
      <View style={styles.details}>
        <View style={[styles.titles, { flexBasis: minTitleWidth }]}>
          <FittedText
            variant="bodyStrong"
            tone={destructive ? 'error' : 'default'}
            language={titleLanguage}
          >
            {title}
          </FittedText>
          {subtitle ? (
            <FittedText variant="bodySmall" tone="quiet">
              {subtitle}
            </FittedText>
          ) : null}
        </View>
        {trailing}
      </View>
      {role === 'checkbox' && <Checkbox checked={selected} />}
      {chevron && <Icon name="chevron-right" />}
    </>
  );

  return (
    <SurfaceContext value={selected ? 'tint' : restingSurface}>
      <View
        style={[
          styles.row,
          isCard ? [styles.card, fillStyle] : styles.plain,
          selected && styles.selected,
          selected && isCard && styles.outlined,
          style,
        ]}
      >
        {onPress ? (
          <Touchable
            role={role}
            aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
            disabled={disabled}
            onPress={onPress}
            style={bodyStyle}
            pressedStyle={selected || isCard ? styles.dimmed : fillStyle}
            {...viewProps}
          >
            {content}
          </Touchable>
        ) : (
          <View style={bodyStyle} {...viewProps}>
            {content}
          </View>
        )}
      </View>
    </SurfaceContext>
  );
}

function useMinTitleWidth(title: string, subtitle = ''): number {
  const { sizes } = useTheme();
  const fontScale = useFontScale();
  const estimateWidth = (letterCount: number) =>
    estimateWordWidth(letterCount, 'bodyStrong', fontScale);
  const unwrappedWidth = estimateWidth(Math.max(title.length, subtitle.length));
  return Math.max(
    Math.min(unwrappedWidth, sizes.minLabelWidth * fontScale),
    estimateWidth(getLongestWordLength(title)),
  );
}

const useStyles = createStyles((theme) => {
  const { colors, opacity, radii, sizes, spacing } = theme;
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    // The highlight extends into the gutter, so that the content stays aligned with the screen's.
    plain: {
      marginHorizontal: -spacing.sm,
      marginVertical: sizes.hairline,
      borderRadius: radii.lg,
    },
    card: { borderRadius: radii.xl },
    selected: { backgroundColor: colors.tint },
    outlined: getSelectionOutline(theme),
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.row,
      padding: spacing.sm,
      borderRadius: radii.lg,
      outlineOffset: -sizes.border,
    },
    cardBody: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.xl,
      outlineOffset: sizes.border,
    },
    compactBody: { minHeight: sizes.control },
    dimmed: { opacity: opacity.pressedContent },
    // A trailing element that would squeeze the titles moves below them.
    details: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
    titles: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  };
});
