/** The smallest even number that fits `counts`, so that the middle tick is a whole number too. */
export function getCountAxisMax(counts: readonly number[]): number {
  return 2 * Math.ceil(Math.max(1, ...counts) / 2);
}

export interface LabelSpace {
  readonly bucketCount: number;
  readonly bucketWidth: number;
  /** The widest label, with the gap that it needs from its neighbour. */
  readonly labelWidth: number;
  /** How far a label may extend past either end of the axis. */
  readonly overhang: number;
}

/** Selects every `stride`-th bucket, counting back from the latest one whose label fits. */
export function selectLabelIndexes({ bucketCount, bucketWidth, labelWidth, overhang }: LabelSpace) {
  const stride = Math.ceil(labelWidth / bucketWidth);
  const insetCount = Math.max(0, Math.ceil((labelWidth / 2 - overhang) / bucketWidth - 0.5));
  const indexes: number[] = [];
  for (let index = bucketCount - 1 - insetCount; index >= insetCount; index -= stride) {
    indexes.unshift(index);
  }
  return { indexes, stride };
}
