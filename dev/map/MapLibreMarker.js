import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { getMarkerAnchor, MapMarker } from '../../src/components/map/MapMarker';
import { convertToCoordinate } from '../../src/components/map/mapGeometry';

export function MapLibreMarker({ maplibre, map, marker, colorScheme, onPress, onDragEnd }) {
  const [libraryMarker] = useState(
    () =>
      new maplibre.Marker({
        element: document.createElement('div'),
        anchor: getMarkerAnchor(marker).y === 1 ? 'bottom' : 'center',
      }),
  );
  const { lat, lon } = marker.coordinate;

  const reportDragEnd = useEffectEvent(() => {
    onDragEnd?.(marker.id, convertToCoordinate(libraryMarker.getLngLat().toArray()));
  });

  useEffect(() => {
    libraryMarker.setLngLat([lon, lat]).setDraggable(marker.isDraggable);
  }, [libraryMarker, lat, lon, marker.isDraggable]);

  useEffect(() => {
    const subscription = libraryMarker.addTo(map).on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      libraryMarker.remove();
    };
  }, [libraryMarker, map]);

  return createPortal(
    <div
      data-testid={`map-marker-${marker.id}`}
      aria-label={marker.accessibilityLabel}
      style={{ display: 'flex' }}
      onClick={() => onPress?.(marker.id)}
    >
      <MapMarker marker={marker} colorScheme={colorScheme} />
    </div>,
    libraryMarker.getElement(),
  );
}
