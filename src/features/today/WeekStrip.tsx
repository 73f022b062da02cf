import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { listWeekDates, type LocalDate } from '@/domain/localDate';
import { useTranslation, type DateStyle } from '@/i18n';
import { useTimeStore, useToday } from '@/state/time';
import { useUserData } from '@/state/userData';
import { createStyles } from '@/theme';

/** Seven cells share one line, which limits their labels' length and size. */
const MAX_LABEL_LENGTH = 5;
const MAX_FONT_SCALE = 1.2;

export function WeekStrip() {
  const styles = useStyles();
  const { format } = useTranslation();
  const today = useToday();
  const dates = listWeekDates(
    today,
    useTimeStore((time) => time.firstWeekday),
  );
  const isShortTooLong = dates.some(
    (date) => format.date(date, 'weekdayShort').length > MAX_LABEL_LENGTH,
  );
  return (
    <View style={styles.strip}>
      {dates.map((date) => (
        <DayCell
          key={date}
          date={date}
          isToday={date === today}
          weekdayStyle={isShortTooLong ? 'weekdayNarrow' : 'weekdayShort'}
        />
      ))}
    </View>
  );
}

interface DayCellProps {
  date: LocalDate;
  isToday: boolean;
  weekdayStyle: DateStyle;
}

function DayCell({ date, isToday, weekdayStyle }: DayCellProps) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const isDone = useUserData(({ recentSessionCounts }) => date in recentSessionCounts);
  const dateLabel = format.date(date, 'weekdayDayMonth');
  const label = isDone ? t('today.dayDone', { date: dateLabel }) : dateLabel;
  const tone = isToday ? 'onAccent' : 'default';
  return (
    <View
      accessible
      role="img"
      aria-label={isToday ? format.labels(t('common.today'), label) : label}
      style={[styles.cell, isDone && styles.doneCell, isToday && styles.todayCell]}
    >
      <Text variant="caption" tone={tone} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format.date(date, weekdayStyle)}
      </Text>
      <View style={styles.mark}>
        {isDone ? (
          <Icon name="check" tone={isToday ? 'onAccent' : 'primary'} />
        ) : (
          <Text variant="bodyStrong" tone={tone} tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {format.number(new Date(date).getUTCDate())}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.dayCell,
    borderRadius: radii.lg,
  },
  doneCell: { backgroundColor: colors.tint },
  todayCell: { backgroundColor: colors.accent },
  mark: { minHeight: sizes.icon, justifyContent: 'center' },
}));
