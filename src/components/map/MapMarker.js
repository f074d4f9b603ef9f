import Svg, { Circle, Path, Text } from 'react-native-svg';
import { sizes } from '../../theme/dimensions';
import { mapColors } from '../../theme/mapColors';
import { fonts } from '../../theme/typography';

const SIZE = sizes.touchTarget;
const CENTER = SIZE / 2;
const PIN_PATH = 'M22 42.5C13 32.5 8.5 24.5 8.5 17.5a13.5 13.5 0 0 1 27 0c0 7-4.5 15-13.5 25Z';

function StartShape({ colors }) {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={7}
      fill={colors.marker}
      stroke={colors.onMarker}
      strokeWidth={2.5}
    />
  );
}

function PinShape({ colors }) {
  return (
    <>
      <Path
        d={PIN_PATH}
        fill={colors.marker}
        stroke={colors.onMarker}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={CENTER} cy={17.5} r={4.5} fill={colors.onMarker} />
    </>
  );
}

function NumberedShape({ colors, label, isSelected }) {
  return (
    <>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={isSelected ? 16 : 12.5}
        fill={isSelected ? colors.marker : colors.markerContrast}
        stroke={colors.onMarker}
        strokeWidth={2}
      />
      <Text
        {...fonts.bold}
        x={CENTER}
        y={CENTER + 4.3}
        fontSize={12}
        textAnchor="middle"
        fill={colors.onMarker}
      >
        {label}
      </Text>
    </>
  );
}

function DotShape({ colors, isSelected }) {
  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={isSelected ? 7 : 4.5}
      fill={isSelected ? colors.marker : colors.markerContrast}
      stroke={colors.onMarker}
      strokeWidth={1.5}
    />
  );
}

const SHAPES = { start: StartShape, pin: PinShape, numbered: NumberedShape, dot: DotShape };

/** Gives the point of a marker's box that stands on its coordinate, as fractions of the box. */
export function getMarkerAnchor({ kind }) {
  return { x: 0.5, y: kind === 'pin' ? 1 : 0.5 };
}

/** Draws one of MapView's `markers` in a box the size of a touch target. */
export function MapMarker({ marker, colorScheme }) {
  const Shape = SHAPES[marker.kind];

  return (
    <Svg width={SIZE} height={SIZE}>
      <Shape colors={mapColors[colorScheme]} label={marker.label} isSelected={marker.isSelected} />
    </Svg>
  );
}
