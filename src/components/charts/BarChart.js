import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../theme/useTheme';
import { ChartAxes } from './ChartAxes';
import { BARE_PLOT_PROPS, computeAxisMaximum } from './plotLayout';

const GAP_FRACTION = 0.22;

/** @param {{bars: {value: number, label?: string, isMuted?: boolean}[]}} props */
export function BarChart({ bars, height = 120, hasValueAxis = false, label }) {
  const { colors } = useTheme();

  const values = bars.map(bar => bar.value);
  const maxValue = hasValueAxis ? computeAxisMaximum(values) : Math.max(1, ...values);
  const data = bars.map(({ value, isMuted }) => ({
    value,
    frontColor: isMuted || value === 0 ? colors.muted : colors.accent,
  }));

  function renderPlot(plotWidth) {
    const columnWidth = plotWidth / bars.length;
    const gap = columnWidth * GAP_FRACTION;
    return (
      <View style={{ marginLeft: gap / 2 }}>
        <GiftedBarChart
          {...BARE_PLOT_PROPS}
          data={data}
          maxValue={maxValue}
          width={plotWidth}
          height={height}
          barWidth={columnWidth - gap}
          spacing={gap}
          minHeight={2}
          barBorderRadius={4}
        />
      </View>
    );
  }

  return (
    <ChartAxes
      label={label}
      labels={bars.map(bar => bar.label)}
      height={height}
      maxValue={maxValue}
      hasRules={hasValueAxis}
      hasValueAxis={hasValueAxis}
    >
      {renderPlot}
    </ChartAxes>
  );
}
