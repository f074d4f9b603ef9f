import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mapColors } from '../../theme/mapColors';
import { fitProjection } from '../projectPolyline';
import { createLinePath, ROUND_STROKE } from '../svgPaths';
import { useLayoutSize } from '../useLayoutSize';
import { declutterMarkers } from './declutterMarkers';
import { useCameraTarget } from './mapCamera';
import { convertToCoordinate } from './mapGeometry';
import { getMarkerAnchor, MapMarker, MARKER_SIZE } from './MapMarker';

const LINE_WIDTH = 3;
const DASH_PATTERN = [3, 7];

const Lines = memo(function Lines({ lines, projectCoordinate, colorScheme }) {
  return (
    <Svg width="100%" height="100%">
      {lines.map(({ coordinates, color = mapColors[colorScheme].line, isDashed }, index) => (
        <Path
          key={index}
          {...ROUND_STROKE}
          d={createLinePath(coordinates.map(projectCoordinate))}
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
    </Svg>
  );
});

/** Draws MapView's `lines` and `markers` inside `camera.bounds`, without tiles or gestures. */
export function FallbackMap({ camera, lines, markers, colorScheme, onMarkerPress, style }) {
  const { width, height, onLayout } = useLayoutSize();
  const { bounds, padding } = useCameraTarget(camera);
  const projectCoordinate = useMemo(
    () =>
      fitProjection([bounds.sw, bounds.ne].map(convertToCoordinate), { width, height, padding }),
    [bounds, width, height, padding],
  );

  function measureScreenDistance(...coordinates) {
    const [first, second] = coordinates.map(projectCoordinate);
    return Math.hypot(first.x - second.x, first.y - second.y);
  }

  function renderMarker(marker) {
    const { x, y } = projectCoordinate(marker.coordinate);
    const anchor = getMarkerAnchor(marker);
    const position = { left: x - anchor.x * MARKER_SIZE, top: y - anchor.y * MARKER_SIZE };
    return (
      <Pressable
        key={marker.id}
        accessible={Boolean(marker.accessibilityLabel)}
        aria-label={marker.accessibilityLabel}
        onPress={() => onMarkerPress?.(marker.id)}
        style={[styles.marker, position]}
      >
        <MapMarker marker={marker} colorScheme={colorScheme} />
      </Pressable>
    );
  }

  return (
    <View testID="route-line" onLayout={onLayout} style={[style, !onMarkerPress && styles.static]}>
      {width > 0 && (
        <>
          <Lines lines={lines} projectCoordinate={projectCoordinate} colorScheme={colorScheme} />
          {declutterMarkers(markers, measureScreenDistance).map(renderMarker)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  static: { pointerEvents: 'none' },
});
