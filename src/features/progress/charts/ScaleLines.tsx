import { memo } from 'react';
import { I18nManager, View } from 'react-native';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { useTheme } from '@/theme';

import type { MarksProps } from './ChartFrame';
import { MARKS_ONLY_PROPS, PLOT_HEIGHT, PLOT_INSET } from './plotProps';
import { SERIES_NAMES, SERIES_STYLES } from './seriesStyles';

const MAX_POINT_RADIUS = 5;

export const ScaleLines = memo(function ScaleLines({ buckets, bucketWidth, maxValue }: MarksProps) {
  const { colors, sizes } = useTheme();
  const radius = Math.min(MAX_POINT_RADIUS, bucketWidth / 3);
  // The square fits inside the circle, so both show when the two values are equal.
  const squareSide = radius * Math.SQRT2;
  // LineChart clips at its own zero, so the values are raised to put that below the grid.
  const valueOffset = (maxValue * PLOT_INSET) / PLOT_HEIGHT;
  const toPoint = (mean: number | null) => (mean === null ? {} : { value: mean + valueOffset });
  const dataSet = SERIES_NAMES.filter((name) =>
    buckets.some((bucket) => bucket[name] !== null),
  ).map((name): DataSet => {
    const { color, shape, dashArray } = SERIES_STYLES[name];
    return {
      data: buckets.map((bucket) => toPoint(bucket[name])),
      color: colors[color],
      thickness: sizes.border,
      strokeDashArray: dashArray,
      dataPointsColor: colors[color],
      dataPointsShape: shape,
      dataPointsRadius: radius,
      dataPointsWidth: squareSide,
      dataPointsHeight: squareSide,
    };
  });
  if (dataSet.length === 0) return null;
  const width = bucketWidth * buckets.length;
  // LineChart mirrors itself by the launch-time direction, which a language change leaves stale.
  // This cancels that, and `endSpacing` makes both mirrors turn about the same centre.
  return (
    <View style={{ width, transform: [{ scaleX: I18nManager.isRTL ? -1 : 1 }] }}>
      <LineChart
        // LineChart computes its paths once per mount, and ignores later changes to `dataSet`.
        key={JSON.stringify(dataSet)}
        {...MARKS_ONLY_PROPS}
        dataSet={dataSet}
        width={width}
        height={PLOT_HEIGHT + PLOT_INSET}
        maxValue={maxValue + valueOffset}
        spacing={bucketWidth}
        initialSpacing={bucketWidth / 2}
        endSpacing={-bucketWidth / 2}
        interpolateMissingValues={false}
      />
    </View>
  );
});
