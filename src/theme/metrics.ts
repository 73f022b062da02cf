export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const RADII = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const SIZES = {
  hairline: 1,
  border: 2,
  track: 6,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 32,
  thumb: 28,
  chip: 32,
  touchTarget: 44,
  control: 48,
  thumbnail: 56,
  dayCell: 64,
  row: 68,
  posterMedium: 72,
  posterLarge: 104,
  /** The width below which a label takes a line of its own instead of sharing one. */
  minLabelWidth: 96,
  /** The width of the centred column on tablets and desktops. */
  column: 560,
} as const;

export const OPACITY = { pressed: 0.86, pressedContent: 0.6, disabled: 0.45 } as const;

/** Durations in milliseconds. */
export const MOTION = { fast: 140, normal: 220, slow: 300 } as const;
