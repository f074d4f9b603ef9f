import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { useBurstStyles } from '../../useAnimation';
import { Medal } from './Medal';

const BURST_SIZE = 172;
const MEDAL_SIZE = 112;
const RAY_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

/** A completed challenge's medal, which scales up inside a ring of rays. */
export function MedalBurst({ challenge }) {
  const { colors } = useTheme();
  const { centerStyle, ringStyle } = useBurstStyles();

  return (
    <View aria-hidden style={styles.burst}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-50 -50 100 100">
          {RAY_ANGLES_DEG.map((angleDeg, index) => (
            <Line
              key={angleDeg}
              y1={index % 2 ? 36 : 40}
              y2={index % 2 ? 47 : 43}
              stroke={index % 2 ? colors.points : colors.accent}
              strokeWidth={2.5}
              strokeLinecap="round"
              transform={`rotate(${angleDeg})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={centerStyle}>
        <Medal challenge={challenge} size={MEDAL_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BURST_SIZE,
    height: BURST_SIZE,
  },
});
