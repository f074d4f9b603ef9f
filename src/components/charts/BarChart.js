import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { ChartAxes } from './ChartAxes';
import {
  BARE_PLOT_PROPS,
  computeAxisMaximum,
  PLOT_TOP_PADDING,
  TARGET_DASH_PATTERN,
} from './plotLayout';

const GAP_FRACTION = 0.22;

/** @param {{bars: {value: number, label?: string, isMuted?: boolean}[]}} props */
export function BarChart({ bars, height, hasValueAxis = false, targetValue = 0, label }) {
  const { colors } = useTheme();

  const values = [targetValue, ...bars.map(bar => bar.value)];
  const maxValue = hasValueAxis ? computeAxisMaximum(values) : Math.max(1, ...values);
  const data = bars.map(({ value, isMuted }) => ({
    value,
    frontColor: isMuted || value === 0 ? colors.muted : colors.accent,
  }));

  function renderPlot(plotWidth) {
    const columnWidth = plotWidth / bars.length;
    const gap = columnWidth * GAP_FRACTION;
    const targetY = PLOT_TOP_PADDING + height * (1 - targetValue / maxValue);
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
        {targetValue > 0 && (
          <Svg width={plotWidth} height={PLOT_TOP_PADDING + height} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 ${targetY}H${plotWidth}`}
              stroke={colors.success}
              strokeWidth={2}
              strokeDasharray={TARGET_DASH_PATTERN}
            />
          </Svg>
        )}
      </View>
    );
  }

  return (
    <ChartAxes
      label={label}
      labels={bars.map(bar => bar.label)}
      height={height}
      maxValue={maxValue}
      hasValueAxis={hasValueAxis}
    >
      {renderPlot}
    </ChartAxes>
  );
}
