import { useState } from 'react';

import { getDayLabel } from '@/components/dayLabel';
import type { ChartBucket, ChartData } from '@/domain/chartWindow';
import { useTranslation } from '@/i18n';

export interface BucketSelection {
  readonly bucket: ChartBucket;
  readonly index: number;
  readonly dateLabel: string;
  /** Ignores an `index` outside the chart. */
  readonly selectIndex: (index: number) => void;
}

/** Until the user selects a bucket of `data`, the selection is the latest one with a value. */
export function useBucketSelection(
  { buckets, window }: ChartData,
  hasValue: (bucket: ChartBucket) => boolean,
): BucketSelection {
  const translator = useTranslation();
  const [chosenBucket, setChosenBucket] = useState<ChartBucket>();
  const bucket =
    buckets.find((candidate) => candidate === chosenBucket) ??
    buckets.findLast(hasValue) ??
    buckets.at(-1);
  if (!bucket) throw new Error('data.buckets must not be empty.');
  return {
    bucket,
    index: buckets.indexOf(bucket),
    dateLabel:
      window.unit === 'day'
        ? getDayLabel(bucket.date, window.lastDate, translator)
        : translator.format.date(bucket.date, 'monthYear'),
    selectIndex: (index) => setChosenBucket(buckets[index] ?? bucket),
  };
}
