import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../theme/useTheme';
import { ChartAxes } from './ChartAxes';
import { BARE_PLOT_PROPS, computeAxisMaximum, TARGET_DASH_PATTERN } from './plotLayout';

/**
 * Lines that end in a dot. A series with fewer values than `labels` stops early.
 *
 * @param {object} props
 * @param {{values: number[], color?: string, isDashed?: boolean}[]} props.series
 */
export function LineChart({ series, labels, minValue = 0, height, label }) {
  const { colors } = useTheme();

  const valueRange = computeAxisMaximum(
    series.flatMap(({ values }) => values).map(value => value - minValue),
  );
  const dataSet = series
    .filter(({ values }) => values.length > 0)
    .map(({ values, color = 'accent', isDashed }) => ({
      data: values.map((value, index) => ({
        value: value - minValue,
        hideDataPoint: index < values.length - 1,
      })),
      color: colors[color],
      thickness: isDashed ? 2 : 3,
      strokeDashArray: isDashed ? TARGET_DASH_PATTERN : undefined,
      dataPointsColor: colors[color],
      dataPointsRadius: 5,
    }));

  function renderPlot(plotWidth) {
    if (dataSet.length === 0) {
      return null;
    }
    const columnWidth = plotWidth / labels.length;
    return (
      <GiftedLineChart
        {...BARE_PLOT_PROPS}
        dataSet={dataSet}
        maxValue={valueRange}
        width={plotWidth}
        height={height}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
      />
    );
  }

  return (
    <ChartAxes
      label={label}
      labels={labels}
      height={height}
      minValue={minValue}
      maxValue={minValue + valueRange}
      hasValueAxis
    >
      {renderPlot}
    </ChartAxes>
  );
}
