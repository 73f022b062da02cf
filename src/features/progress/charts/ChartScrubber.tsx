import { useRef } from 'react';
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
  const plotPageXRef = useRef(0);

  function selectTouchedBucket({ nativeEvent }: GestureResponderEvent): void {
    const indexFromLeft = Math.floor((nativeEvent.pageX - plotPageXRef.current) / bucketWidth);
    selectIndex(isRtl ? lastIndex - indexFromLeft : indexFromLeft);
  }

  /** During a move on Android, `locationX` is relative to whichever view is under the finger. */
  function startScrubbing(event: GestureResponderEvent): void {
    plotPageXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedBucket(event);
  }

  return (
    <Adjustable
      label={label}
      value={index}
      max={lastIndex}
      valueText={valueText}
      onChange={selectIndex}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startScrubbing}
      onResponderMove={selectTouchedBucket}
      style={StyleSheet.absoluteFill}
    />
  );
}
