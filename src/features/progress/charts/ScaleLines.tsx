import { memo } from 'react';
import { LineChart, type DataSet } from 'react-native-gifted-charts';

import { useTheme } from '@/theme';

import type { MarksProps } from './ChartFrame';
import { MARKS_ONLY_PROPS, PLOT_TOP_INSET } from './plotProps';
import { SERIES_NAMES, SERIES_STYLES } from './seriesStyles';

const MAX_POINT_RADIUS = 5;

export const ScaleLines = memo(function ScaleLines({ buckets, bucketWidth, maxValue }: MarksProps) {
  const { colors, sizes } = useTheme();
  const radius = Math.min(MAX_POINT_RADIUS, bucketWidth / 3);
  // The square fits inside the circle, so both show when the two values are equal.
  const squareSide = radius * Math.SQRT2;
  const dataSet = SERIES_NAMES.filter((name) =>
    buckets.some((bucket) => bucket[name] !== null),
  ).map((name): DataSet => {
    const { color, shape, dashArray } = SERIES_STYLES[name];
    return {
      data: buckets.map((bucket) => ({ value: bucket[name] ?? undefined })),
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
  return (
    <LineChart
      {...MARKS_ONLY_PROPS}
      dataSet={dataSet}
      width={bucketWidth * buckets.length}
      maxValue={maxValue}
      spacing={bucketWidth}
      initialSpacing={bucketWidth / 2}
      overflowBottom={PLOT_TOP_INSET}
      interpolateMissingValues={false}
    />
  );
});
