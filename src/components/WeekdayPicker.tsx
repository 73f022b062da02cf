import { View } from 'react-native';

import { orderWeekdays, type Weekday } from '@/domain/localDate';
import { toggleWeekday } from '@/domain/reminders';
import { useTranslation } from '@/i18n';
import { createStyles, useIsNarrow, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Four labels share one line. */
const MAX_LABEL_SCALE = 1.6;

export interface WeekdayPickerProps {
  label: string;
  value: readonly Weekday[];
  firstWeekday: Weekday;
  onChange: (value: Weekday[]) => void;
}

export function WeekdayPicker({ label, value, firstWeekday, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { format } = useTranslation();
  // Seven touch targets do not fit on one line of a narrow window.
  const isWrapped = useIsNarrow();
  return (
    <View role="group" aria-label={label} style={[styles.week, isWrapped && styles.wrappedWeek]}>
      {orderWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        const tone = isSelected ? 'onAccent' : 'quiet';
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={format.weekday(weekday, 'weekdayLong')}
            onPress={() => onChange(toggleWeekday(value, weekday))}
            style={[styles.day, isWrapped && styles.wrapped, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              tone={tone}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {format.weekday(weekday, 'weekdayShort')}
            </Text>
            <Icon name={isSelected ? 'check' : 'add'} size={sizes.iconMedium} tone={tone} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  wrappedWeek: { gap: spacing.xs },
  day: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    minHeight: sizes.dayCell,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  wrapped: { flexBasis: '22%', maxWidth: '24%' },
  selected: { backgroundColor: colors.accent },
}));
