import { memo } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/Text';
import { getCountAxisMax } from '@/domain/chartAxes';
import type { ChartData } from '@/domain/chartWindow';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

import { ChartCard } from './ChartCard';
import { ChartFrame, type MarksProps } from './ChartFrame';
import { MARKS_ONLY_PROPS } from './plotProps';
import { useBucketSelection } from './useBucketSelection';

/** The share of a bucket's width that its bar fills. */
const BAR_WIDTH_RATIO = 0.58;

export function SessionsChart({ data }: { data: ChartData }) {
  const { t, format } = useTranslation();
  const selection = useBucketSelection(data, ({ sessionCount }) => sessionCount > 0);
  const counts = data.buckets.map(({ sessionCount }) => sessionCount);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const valueText = t('common.sessionCount', { count: selection.bucket.sessionCount });
  const summary = t('progress.sessionsSummary', {
    start: format.date(data.window.firstDate, 'dayMonthYear'),
    end: format.date(data.window.lastDate, 'dayMonthYear'),
    total,
  });
  return (
    <ChartCard
      testID="sessions-chart"
      title={t('progress.sessions')}
      badge={t('common.sessionCount', { count: total })}
      caption={selection.dateLabel}
      readout={<Text variant="label">{valueText}</Text>}
    >
      <ChartFrame
        data={data}
        maxValue={getCountAxisMax(counts)}
        MarksComponent={SessionBars}
        selection={selection}
        summary={summary}
        valueText={valueText}
      />
    </ChartCard>
  );
}

const SessionBars = memo(function SessionBars({ buckets, bucketWidth, maxValue }: MarksProps) {
  const { colors, radii } = useTheme();
  const barWidth = bucketWidth * BAR_WIDTH_RATIO;
  const spacing = bucketWidth - barWidth;
  // A margin centres the bars, because a browser applies `initialSpacing` twice.
  return (
    <View style={{ marginStart: spacing / 2 }}>
      <BarChart
        {...MARKS_ONLY_PROPS}
        data={buckets.map(({ sessionCount }) => ({ value: sessionCount }))}
        width={bucketWidth * buckets.length}
        maxValue={maxValue}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        barBorderRadius={Math.min(radii.sm, barWidth / 3)}
        frontColor={colors.primary}
        disablePress
      />
    </View>
  );
});
