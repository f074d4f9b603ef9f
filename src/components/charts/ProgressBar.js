import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { roundDown } from '../../i18n/numbers';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { ChartFrame } from './ChartFrame';
import { BARE_PLOT_PROPS, PLOT_TOP_PADDING } from './plotLayout';

const BAR_HEIGHT = 8;

/** `fraction` is clamped to the range 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, color = 'accent', label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clampedFraction = Math.min(1, Math.max(0, fraction));

  return (
    <ChartFrame
      role="progressbar"
      label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={roundDown(clampedFraction * 100, 0)}
      height={BAR_HEIGHT}
      style={styles.track}
    >
      {width =>
        clampedFraction > 0 && (
          <View style={styles.plot}>
            <BarChart
              {...BARE_PLOT_PROPS}
              data={[{ value: 1 }]}
              maxValue={1}
              width={width}
              height={BAR_HEIGHT}
              barWidth={Math.max(BAR_HEIGHT, width * clampedFraction)}
              barBorderRadius={BAR_HEIGHT / 2}
              frontColor={colors[color]}
            />
          </View>
        )
      }
    </ChartFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  plot: { marginTop: -PLOT_TOP_PADDING },
}));
