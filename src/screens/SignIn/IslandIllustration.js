import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { ROUND_STROKE } from '../../components/svgPaths';
import { illustrationColors } from '../../theme/signInColors';
import { useTheme } from '../../theme/useTheme';
import { landPaths, routePath } from './islandShapes.json';

const VIEW_BOX = { width: 390, height: 460 };
const LAND_PATH = landPaths.join('');
const ROUTE_START = { cx: 288, cy: 82 };
const RIDER_POSITIONS = [
  { cx: 226, cy: 168 },
  { cx: 210, cy: 171 },
  { cx: 195, cy: 178 },
];

function Land({ color, outlineWidth }) {
  return (
    <Path
      d={LAND_PATH}
      fill={color}
      stroke={color}
      strokeWidth={outlineWidth}
      strokeLinejoin="round"
    />
  );
}

/**
 * The Shimanami Kaido, on a coastline simplified from OpenStreetMap. It fills its parent, and fades
 * into the background towards the bottom.
 */
export function IslandIllustration() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="signInFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.45} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.88} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <G transform={`scale(${width / VIEW_BOX.width})`}>
          <Rect {...VIEW_BOX} fill={illustrationColors.water} />
          <Land color={illustrationColors.shallows} outlineWidth={11} />
          <Land color={illustrationColors.land} outlineWidth={1} />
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
  frame: { position: 'absolute', inset: 0 },
});
