/**
 * Reduces a react-native-gifted-charts chart to its bars or lines, starting at the top left corner of its parent.
 * Values are passed in points, with `maxValue` equal to `height`, so the drawing and the touch areas share one scale.
 */
export const BARE_CHART_PROPS = {
  disableScroll: true,
  hideAxesAndRules: true,
  noOfSections: 1,
  referenceLinesOverChartContent: false,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
};
