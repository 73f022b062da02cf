import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { getKeyboardProps, getWebProps } from '@/components/webProps';
import { useTranslation } from '@/i18n';

import type { BucketSelection } from './useBucketSelection';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const rightwardStep = isRtl ? -1 : 1;

  function selectTouchedBucket({ nativeEvent }: GestureResponderEvent): void {
    const indexFromLeft = Math.floor(nativeEvent.locationX / bucketWidth);
    selectIndex(isRtl ? lastIndex - indexFromLeft : indexFromLeft);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedBucket}
      onResponderMove={selectTouchedBucket}
      style={StyleSheet.absoluteFill}
      {...getWebProps({
        tabIndex: 0,
        'aria-valuemin': 0,
        'aria-valuemax': lastIndex,
        'aria-valuenow': index,
      })}
      {...getKeyboardProps({
        ArrowRight: () => selectIndex(index + rightwardStep),
        ArrowLeft: () => selectIndex(index - rightwardStep),
        Home: () => selectIndex(0),
        End: () => selectIndex(lastIndex),
      })}
    />
  );
}
