import type { ScaleMeans } from '@/domain/chartWindow';
import type { ColorName } from '@/theme/colors';

export type SeriesName = keyof ScaleMeans;

export const SERIES_NAMES: readonly SeriesName[] = ['comfort', 'stiffness'];

interface SeriesStyle {
  readonly color: ColorName;
  readonly shape: 'circular' | 'rectangular';
  readonly dashArray?: number[];
}

/** The series differ in dash and point shape as well as colour. */
export const SERIES_STYLES: Readonly<Record<SeriesName, SeriesStyle>> = {
  comfort: { color: 'primary', shape: 'circular' },
  stiffness: { color: 'warning', shape: 'rectangular', dashArray: [4, 4] },
};
