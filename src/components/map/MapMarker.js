import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { sizes } from '../../theme/dimensions';
import { mapColors } from '../../theme/mapColors';
import { fonts } from '../../theme/typography';
import { ROUND_STROKE } from '../svgPaths';
import { STOP_ICONS } from './stopIcons';

export const MARKER_SIZE = sizes.touchTarget;

const CENTER = MARKER_SIZE / 2;
const PIN_CENTER_Y = 17.5;
const PIN_PATH = 'M22 42.5C13 32.5 8.5 24.5 8.5 17.5a13.5 13.5 0 0 1 27 0c0 7-4.5 15-13.5 25Z';
const NORTH_ARROW_PATH = 'M22 13.5l6.5 15-6.5-3.2-6.5 3.2Z';

function Disc({ colors, radius, fill = colors.marker, strokeWidth = 2 }) {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={radius}
      fill={fill}
      stroke={colors.onMarker}
      strokeWidth={strokeWidth}
    />
  );
}

function Label({ text, centerY = CENTER, fontSize = 12, fill }) {
  return (
    <Text
      {...fonts.bold}
      x={CENTER}
      y={centerY + 0.36 * fontSize}
      fontSize={fontSize}
      textAnchor="middle"
      fill={fill}
    >
      {text}
    </Text>
  );
}

function Pin({ colors, fill = colors.marker }) {
  return (
    <Path {...ROUND_STROKE} d={PIN_PATH} fill={fill} stroke={colors.onMarker} strokeWidth={2.5} />
  );
}

function selectFill({ isSelected }, colors) {
  return isSelected ? colors.marker : colors.markerContrast;
}

const RENDERERS_BY_KIND = {
  start: (_marker, colors) => <Disc colors={colors} radius={7} strokeWidth={2.5} />,
  finish: (_marker, colors) => <Disc colors={colors} radius={11} />,
  stop: (_marker, colors) => <Disc colors={colors} radius={11.5} fill={colors.markerContrast} />,
  cursor: (_marker, colors) => <Disc colors={colors} radius={7} fill={colors.cursor} />,
  position: (_marker, colors) => (
    <>
      <Circle cx={CENTER} cy={CENTER} r={18} fill={colors.position} opacity={0.3} />
      <Disc colors={colors} radius={8} fill={colors.position} strokeWidth={3} />
    </>
  ),
  distance: ({ label }, colors) => (
    <>
      <Disc colors={colors} radius={11.5} fill={colors.markerContrast} strokeWidth={1.5} />
      <Label text={label} fontSize={label.length > 2 ? 9 : 11} fill={colors.onMarker} />
    </>
  ),
  arrow: ({ bearingDeg }, colors) => (
    <Path
      {...ROUND_STROKE}
      d={NORTH_ARROW_PATH}
      transform={`rotate(${bearingDeg} ${CENTER} ${CENTER})`}
      fill={colors.marker}
      stroke={colors.onMarker}
      strokeWidth={1.5}
    />
  ),
  pin: (_marker, colors) => (
    <>
      <Pin colors={colors} />
      <Circle cx={CENTER} cy={PIN_CENTER_Y} r={4.5} fill={colors.onMarker} />
    </>
  ),
  highlight: ({ label, isSelected }, colors) => (
    <>
      <Pin colors={colors} fill={isSelected ? colors.marker : colors.highlight} />
      <Label
        text={label}
        centerY={PIN_CENTER_Y}
        fill={isSelected ? colors.onMarker : colors.markerContrast}
      />
    </>
  ),
  numbered: (marker, colors) => (
    <>
      <Disc
        colors={colors}
        radius={marker.isSelected ? 16 : 12.5}
        fill={selectFill(marker, colors)}
      />
      <Label text={marker.label} fill={colors.onMarker} />
    </>
  ),
  dot: (marker, colors) => (
    <Disc
      colors={colors}
      radius={marker.isSelected ? 7 : 4.5}
      fill={selectFill(marker, colors)}
      strokeWidth={1.5}
    />
  ),
};

/** Returns the anchor point of a marker's box, as fractions of the box. */
export function getMarkerAnchor({ kind }) {
  return { x: 0.5, y: kind === 'pin' || kind === 'highlight' ? 1 : 0.5 };
}

/** Draws one of MapView's `markers` in a box the size of a touch target. */
export function MapMarker({ marker, colorScheme }) {
  const colors = mapColors[colorScheme];
  const MarkerIcon = marker.kind === 'finish' ? Flag : STOP_ICONS[marker.stopKind];

  // Mapbox draws a bitmap of one native view, so the box must not be flattened.
  return (
    <View collapsable={false} style={styles.box}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        {RENDERERS_BY_KIND[marker.kind](marker, colors)}
      </Svg>
      {MarkerIcon && (
        <View style={styles.icon}>
          <MarkerIcon size={12} strokeWidth={2.6} color={colors.onMarker} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});
