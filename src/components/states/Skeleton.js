import { Animated } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { usePulseStyle } from '../useAnimation';

export function Skeleton({ width, height, radius = 8, style }) {
  const { colors } = useTheme();
  const pulseStyle = usePulseStyle();
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.track };

  return <Animated.View testID="skeleton" style={[shape, pulseStyle, style]} />;
}
