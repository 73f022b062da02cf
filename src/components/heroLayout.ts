import { estimateWordWidth, getLongestWordLength, type TextVariant } from '@/theme';
import { SIZES, SPACING } from '@/theme/metrics';

interface HeroLayout {
  readonly titleVariant: TextVariant;
  /** 0 for no poster. */
  readonly posterSize: number;
}

const TEXT_ONLY_LAYOUT: HeroLayout = { titleVariant: 'headline', posterSize: 0 };

/** In order of preference. */
const POSTER_LAYOUTS: readonly HeroLayout[] = [
  { titleVariant: 'title', posterSize: SIZES.posterLarge },
  { titleVariant: 'headline', posterSize: SIZES.posterMedium },
];

/** Keeps room for the lines below a short title. */
const MIN_LETTER_COUNT = 8;
/** A longer title would take three lines in the largest layout. */
const MAX_LARGE_TITLE_LENGTH = 18;
/** The screen's gutters, the card's padding and the gap beside the poster. */
const HORIZONTAL_SPACING = 4 * SPACING.lg + SPACING.md;

/** The largest title and poster with which no word of `title` has to break. */
export function selectHeroLayout(
  title: string,
  windowWidth: number,
  fontScale: number,
): HeroLayout {
  const letterCount = Math.max(MIN_LETTER_COUNT, getLongestWordLength(title));
  const availableWidth = Math.min(windowWidth, SIZES.column) - HORIZONTAL_SPACING;
  const candidates =
    title.length > MAX_LARGE_TITLE_LENGTH ? POSTER_LAYOUTS.slice(1) : POSTER_LAYOUTS;
  const layout = candidates.find(
    ({ titleVariant, posterSize }) =>
      estimateWordWidth(letterCount, titleVariant, fontScale) + posterSize <= availableWidth,
  );
  return layout ?? TEXT_ONLY_LAYOUT;
}
