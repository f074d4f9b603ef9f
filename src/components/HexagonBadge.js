import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

const HEXAGON_PATH =
  'M23 1.3q3-1.7 6 0l17 9.8q3 1.7 3 5.2v19.4q0 3.5-3 5.2l-17 9.8q-3 1.7-6 0L6 40.9q-3-1.7-3-5.2V16.3q0-3.5 3-5.2z';

export function HexagonBadge({ icon, tone = 'accent', size = 52 }) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 52 52" style={StyleSheet.absoluteFill}>
        <Path d={HEXAGON_PATH} fill={colors[fill]} />
      </Svg>
      <Icon icon={icon} size={Math.round(size * 0.45)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
