import { useWindowDimensions, View } from 'react-native';

import { orderWeekdays, type Weekday } from '@/domain/localDate';
import { toggleWeekday } from '@/domain/reminders';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Width in points at 100% text. Below it, seven touch targets do not fit on one line. */
const SINGLE_LINE_MIN_WIDTH = 360;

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
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWrapped = width / fontScale < SINGLE_LINE_MIN_WIDTH;
  return (
    <View role="group" aria-label={label} style={styles.week}>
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
            <Text variant="captionStrong" tone={tone} align="center">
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
  wrapped: { flexGrow: 0, flexBasis: '24%' },
  selected: { backgroundColor: colors.accent },
}));
