import { PointAnnotation } from '@rnmapbox/maps';
import { useState } from 'react';
import { getMarkerAnchor, MapMarker } from '../components/map/MapMarker';
import { convertToCoordinate, convertToPosition } from '../components/map/mapGeometry';

export function MapboxMarker({ marker, colorScheme, onPress, onDragEnd }) {
  const [pressCount, setPressCount] = useState(0);

  function handlePress() {
    setPressCount(pressCount + 1);
    onPress?.(marker.id);
  }

  return (
    <PointAnnotation
      // Remounting redraws the annotation, which is a bitmap of its child. It also clears Mapbox's
      // own selection, which would turn the next press into a deselection.
      key={[marker.kind, marker.label, marker.bearingDeg, marker.isSelected, pressCount].join()}
      id={String(marker.id)}
      coordinate={convertToPosition(marker.coordinate)}
      anchor={getMarkerAnchor(marker)}
      title={marker.accessibilityLabel}
      draggable={marker.isDraggable}
      onSelected={handlePress}
      onDragEnd={({ geometry }) =>
        onDragEnd?.(marker.id, convertToCoordinate(geometry.coordinates))
      }
    >
      <MapMarker marker={marker} colorScheme={colorScheme} />
    </PointAnnotation>
  );
}
