import { StyleSheet, type GestureResponderEvent } from 'react-native';

import { Adjustable } from '@/components/Adjustable';
import { useTranslation } from '@/i18n';

import type { BucketSelection } from './useBucketSelection';

interface ChartScrubberProps {
  label: string;
  valueText: string;
  bucketCount: number;
  bucketWidth: number;
  selection: BucketSelection;
}

/** One control over the whole plot, because a single bar or point is too small to tap. */
export function ChartScrubber({
  label,
  valueText,
  bucketCount,
  bucketWidth,
  selection,
}: ChartScrubberProps) {
  const { isRtl } = useTranslation();
  const { index, selectIndex } = selection;
  const lastIndex = bucketCount - 1;

  function selectTouchedBucket({ nativeEvent }: GestureResponderEvent): void {
    const indexFromLeft = Math.floor(nativeEvent.locationX / bucketWidth);
    selectIndex(isRtl ? lastIndex - indexFromLeft : indexFromLeft);
  }

  return (
    <Adjustable
      label={label}
      value={index}
      max={lastIndex}
      valueText={valueText}
      onChange={selectIndex}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBucket}
      onResponderMove={selectTouchedBucket}
      style={StyleSheet.absoluteFill}
    />
  );
}
