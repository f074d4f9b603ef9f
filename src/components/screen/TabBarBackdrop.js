import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { useBottomClearance } from './useBottomClearance';

/** Fades out the content behind the tab bar, so that no text shows through the system's bar. */
export function TabBarBackdrop() {
  const { colors } = useTheme();
  const height = useBottomClearance();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.2} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.66} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
