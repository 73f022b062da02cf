export const PLOT_HEIGHT = 88;

/** Room beyond the outer grid lines, so that a point on one is not clipped. */
export const PLOT_INSET = 10;

/**
 * Has the chart library draw the marks alone. Its own axes have fixed label widths and no
 * right-to-left layout, so ChartFrame draws those.
 */
export const MARKS_ONLY_PROPS = {
  height: PLOT_HEIGHT,
  yAxisExtraHeight: PLOT_INSET,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
  disableScroll: true,
} as const;
