import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/useMeasuredWidth';
import { selectLabelIndexes } from '@/domain/chartAxes';
import type { ChartRange, ChartWindow } from '@/domain/chartWindow';
import { useTranslation, type DateStyle } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

const LABEL_STYLES: Readonly<Record<ChartRange, DateStyle>> = {
  week: 'weekdayShort',
  month: 'dayMonthShort',
  year: 'monthShort',
};

/** The width that a label needs, as a multiple of its text's. */
const LABEL_SPACING_RATIO = 1.2;

/** Larger labels would leave room for only one. The date below the chart scales in full. */
const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.4 } as const;

interface DateAxisProps {
  window: ChartWindow;
  bucketWidth: number;
}

/** Measures the widest label in the current language and text size, and shows as many as fit. */
export function DateAxis({ window, bucketWidth }: DateAxisProps) {
  const styles = useStyles();
  const { format } = useTranslation();
  const [textWidth, measureText] = useMeasuredWidth();
  const labels = window.bucketDates.map((date) => format.date(date, LABEL_STYLES[window.range]));
  return (
    <View aria-hidden style={styles.axis}>
      <View style={styles.measurement} onLayout={measureText}>
        <Text {...LABEL_PROPS}>{labels.join('\n')}</Text>
      </View>
      {textWidth > 0 && bucketWidth > 0 && (
        <AxisLabels labels={labels} textWidth={textWidth} bucketWidth={bucketWidth} />
      )}
    </View>
  );
}

interface AxisLabelsProps {
  labels: readonly string[];
  textWidth: number;
  bucketWidth: number;
}

function AxisLabels({ labels, textWidth, bucketWidth }: AxisLabelsProps) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const labelWidth = textWidth * LABEL_SPACING_RATIO;
  const { indexes, stride } = selectLabelIndexes({
    bucketCount: labels.length,
    bucketWidth,
    labelWidth,
    overhang: spacing.md,
  });
  const [firstIndex = 0] = indexes;
  const marginStart = (firstIndex + 0.5) * bucketWidth - labelWidth / 2;
  const gap = stride * bucketWidth - labelWidth;
  return (
    <View testID="chart-dates" style={[styles.labels, { marginStart, gap }]}>
      {indexes.map((index) => (
        <View key={index} style={{ width: labelWidth }}>
          <Text {...LABEL_PROPS} tone="quiet" align="center" numberOfLines={1}>
            {labels[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  axis: { minHeight: spacing.xl, paddingTop: spacing.sm },
  // It extends upwards, where it cannot lengthen the scrollable area.
  measurement: { position: 'absolute', bottom: 0, opacity: 0, pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
}));
