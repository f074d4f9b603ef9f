/** Room above the plot for a data point at the maximum value. */
export const PLOT_TOP_PADDING = 10;

export const TARGET_DASH_PATTERN = [6, 5];

/** gifted-charts props that draw the data alone, exactly as wide as `width`. */
export const BARE_PLOT_PROPS = {
  disablePress: true,
  disableScroll: true,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisExtraHeight: PLOT_TOP_PADDING,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
};

const ROUND_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The smallest round number that is at least the highest of `values`, and at least 1. */
export function computeAxisMaximum(values) {
  const highestValue = Math.max(1, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(highestValue));
  return magnitude * ROUND_MULTIPLIERS.find(multiplier => multiplier * magnitude >= highestValue);
}
