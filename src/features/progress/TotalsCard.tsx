import { secondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatTile } from '@/components/StatTile';
import { useTranslation } from '@/i18n';
import { useStreaks } from '@/state/useStreaks';
import type { HistoryTotals } from '@/storage/repositories/history';
import { createStyles, useIsVeryNarrow } from '@/theme';

/** When the four figures do not fit on one line, each pair wraps into a column. */
export function TotalsCard({ totals }: { totals: HistoryTotals }) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const { current, best } = useStreaks();
  const isStacked = useIsVeryNarrow();
  const minutes = Math.round(totals.secondsDone / secondsInMinute);
  return (
    <Card variant="hero" style={[styles.card, !isStacked && styles.row]}>
      <View style={styles.pair}>
        <StatTile
          testID="progress-sessions"
          value={format.number(totals.sessionCount)}
          label={t('progress.sessions')}
        />
        <StatTile
          testID="progress-minutes"
          value={format.number(minutes)}
          label={t('progress.minutes')}
        />
      </View>
      <View style={styles.pair}>
        <StatTile
          testID="progress-streak"
          value={format.number(current)}
          label={t('progress.streak')}
        />
        <StatTile
          testID="progress-best-streak"
          value={format.number(best)}
          label={t('progress.bestStreak')}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { columnGap: spacing.xl, rowGap: spacing.md },
  row: { flexDirection: 'row' },
  pair: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
}));
