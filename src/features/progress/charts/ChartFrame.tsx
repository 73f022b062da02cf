import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDirectionProps } from '@/components/directionProps';
import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import type { ChartBucket, ChartData } from '@/domain/chartWindow';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { ChartScrubber } from './ChartScrubber';
import { DateAxis } from './DateAxis';
import { PLOT_HEIGHT, PLOT_INSET } from './plotProps';
import type { BucketSelection } from './useBucketSelection';

export interface MarksProps {
  buckets: readonly ChartBucket[];
  bucketWidth: number;
  maxValue: number;
}

interface ChartFrameProps {
  data: ChartData;
  maxValue: number;
  MarksComponent: ComponentType<MarksProps>;
  selection: BucketSelection;
  /** For screen readers: the whole chart, and the selected bucket. */
  summary: string;
  valueText: string;
}

/** The axes, grid and selection around a chart's marks. Time runs in the reading direction. */
export function ChartFrame({
  data,
  maxValue,
  MarksComponent,
  selection,
  summary,
  valueText,
}: ChartFrameProps) {
  const styles = useStyles();
  const { format, isRtl } = useTranslation();
  const [plotWidth, measurePlot] = useMeasuredWidth();
  const bucketCount = data.buckets.length;
  const bucketWidth = plotWidth / bucketCount;
  const ticks = [maxValue, maxValue / 2, 0];

  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <Text variant="caption" tone="quiet" align="end" tabular>
              {format.number(tick)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.plot} onLayout={measurePlot}>
        <View
          style={[styles.highlight, { start: selection.index * bucketWidth, width: bucketWidth }]}
        />
        <View style={styles.grid}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        <DateAxis window={data.window} bucketWidth={bucketWidth} />
        {plotWidth > 0 && (
          <View aria-hidden {...getDirectionProps('ltr', [styles.marks, isRtl && styles.mirrored])}>
            <MarksComponent buckets={data.buckets} bucketWidth={bucketWidth} maxValue={maxValue} />
          </View>
        )}
        <ChartScrubber
          label={summary}
          valueText={format.labels(selection.dateLabel, valueText)}
          bucketCount={bucketCount}
          bucketWidth={bucketWidth}
          selection={selection}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  // Each tick is centred on its grid line, whatever the text size.
  valueAxis: { minWidth: sizes.iconSmall, marginVertical: -PLOT_HEIGHT / 4 },
  tick: { height: PLOT_HEIGHT / 2, justifyContent: 'center' },
  plot: { flex: 1 },
  highlight: {
    position: 'absolute',
    top: -spacing.sm,
    height: PLOT_HEIGHT + spacing.sm,
    borderTopStartRadius: radii.sm,
    borderTopEndRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  grid: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  gridLine: { height: StyleSheet.hairlineWidth, backgroundColor: colors.track },
  marks: { position: 'absolute', top: -PLOT_INSET, width: '100%', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
