import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ROUND_STROKE } from '../../components/svgPaths';
import { illustrationColors } from '../../theme/signInColors';
import { useTheme } from '../../theme/useTheme';
import { landPaths, routePath } from './islandShapes.json';

const DRAWING_WIDTH = 390;
const LAND_PATH = landPaths.join('');
const ROUTE_START = { cx: 288, cy: 82 };
const RIDER_POSITIONS = [
  { cx: 226, cy: 168 },
  { cx: 210, cy: 171 },
  { cx: 195, cy: 178 },
];

/**
 * The Shimanami Kaido, on a coastline simplified from OpenStreetMap. It takes the free height,
 * and fades into the background behind the top of whatever follows it.
 */
export function IslandIllustration() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="signInFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.62} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.97} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={illustrationColors.water} />
        <G transform={`scale(${width / DRAWING_WIDTH})`}>
          <Path
            d={LAND_PATH}
            fill={illustrationColors.land}
            stroke={illustrationColors.coastline}
            strokeLinejoin="round"
          />
          <G {...ROUND_STROKE} stroke={colors.accent}>
            <Path d={routePath} strokeWidth={13} strokeOpacity={0.14} />
            <Path d={routePath} strokeWidth={3.5} />
          </G>
          <Circle
            {...ROUTE_START}
            r={7}
            fill={colors.accentFill}
            stroke={colors.text}
            strokeWidth={2.5}
          />
          <G fill={colors.text} stroke={illustrationColors.land} strokeWidth={2}>
            {RIDER_POSITIONS.map(position => (
              <Circle key={position.cx} {...position} r={6} />
            ))}
          </G>
        </G>
        <Rect width="100%" height="100%" fill="url(#signInFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, marginBottom: -8 },
});
