import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { handleFeaturePress } from '../../src/components/map/handleFeaturePress';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, useCameraTarget } from '../../src/components/map/mapCamera';
import { convertToBounds, convertToCoordinate } from '../../src/components/map/mapGeometry';
import { POINTS_SOURCE_ID } from '../../src/components/map/mapSources';
import { mapColors } from '../../src/theme/mapColors';
import { fonts } from '../../src/theme/typography';
import { createMapStyle } from './createMapStyle';
import { loadMapLibre } from './loadMapLibre';
import { MapLibreMarker } from './MapLibreMarker';

const MAP_OPTIONS = {
  attributionControl: false,
  dragRotate: false,
  fadeDuration: 0,
  maxPitch: 0,
  maxZoom: MAX_ZOOM,
  renderWorldCopies: false,
};

function moveCamera(map, { bounds, center, zoom, padding }, duration = CAMERA_ANIMATION_MS) {
  if (bounds) {
    map.fitBounds([bounds.sw, bounds.ne], { padding, duration, linear: true });
    return;
  }
  // easeTo would keep `padding` on the map, where it adds to that of a later fitBounds.
  const offset = [(padding.left - padding.right) / 2, (padding.top - padding.bottom) / 2];
  map.easeTo({ center, zoom, offset, duration });
}

function getRegion(map) {
  return {
    center: convertToCoordinate(map.getCenter().toArray()),
    bounds: convertToBounds(...map.getBounds().toArray()),
    zoom: map.getZoom(),
  };
}

/** Stands in for Mapbox in the preview. src/components/map/MapView.js documents the props. */
export function MapLibreMapView(props) {
  const { colorScheme, languageCode, lines, markers, points, selectedPointId } = props;
  const containerRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [{ maplibre, map }, setInstance] = useState({});
  const [isDrawn, setIsDrawn] = useState(false);
  const cameraTarget = useCameraTarget(props.camera);
  const mapStyle = useMemo(
    () => createMapStyle({ colorScheme, languageCode, lines, points, selectedPointId }),
    [colorScheme, languageCode, lines, points, selectedPointId],
  );
  const colors = mapColors[colorScheme];
  const hasSize = width > 0;

  const handleClick = useEffectEvent(({ point, lngLat, originalEvent }) => {
    // A click on a marker bubbles up to the map.
    if (originalEvent.target !== map.getCanvas()) {
      return;
    }
    const feature = map
      .queryRenderedFeatures(point)
      .find(({ source }) => source === POINTS_SOURCE_ID);
    if (!feature) {
      props.onPress?.(convertToCoordinate(lngLat.toArray()));
      return;
    }
    handleFeaturePress(feature, {
      selectedPointId,
      padding: cameraTarget.padding,
      getClusterLeaves: ({ properties }) =>
        map
          .getSource(POINTS_SOURCE_ID)
          .getClusterLeaves(properties.cluster_id, properties.point_count, 0),
      moveCamera: target => moveCamera(map, target),
      onPointPress: props.onPointPress,
    });
  });

  const handleMoveEnd = useEffectEvent(({ target, originalEvent }) => {
    props.onRegionChange?.({ ...getRegion(target), isUserInteraction: Boolean(originalEvent) });
  });

  const handleError = useEffectEvent(() => {
    setIsDrawn(true);
    props.onLoadError?.();
  });

  const createMap = useEffectEvent(library => {
    const newMap = new library.Map({
      ...MAP_OPTIONS,
      container: containerRef.current,
      style: mapStyle,
    });
    newMap.on('click', event => handleClick(event));
    newMap.on('movestart', () => setIsDrawn(false));
    newMap.on('dataloading', () => setIsDrawn(false));
    newMap.on('moveend', event => handleMoveEnd(event));
    newMap.on('idle', () => setIsDrawn(true));
    newMap.on('error', () => handleError());
    newMap.once('style.load', () => setInstance({ maplibre: library, map: newMap }));
    moveCamera(newMap, cameraTarget, 0);
    return newMap;
  });

  useEffect(() => {
    if (!hasSize) {
      return undefined;
    }
    let isMounted = true;
    const mapPromise = loadMapLibre()
      .then(library => (isMounted ? createMap(library) : undefined))
      .catch(() => handleError());
    return () => {
      isMounted = false;
      mapPromise.then(createdMap => createdMap?.remove());
    };
  }, [hasSize]);

  useEffect(() => {
    map?.setStyle(mapStyle);
  }, [map, mapStyle]);

  useEffect(() => {
    if (map) {
      moveCamera(map.resize(), cameraTarget);
    }
  }, [map, cameraTarget, width]);

  // A screen under the top of a stack has no size, and no camera can be fitted to that.
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return (
    <View
      testID="map"
      aria-label={props.accessibilityLabel}
      aria-busy={hasSize && !isDrawn}
      style={[styles.frame, { backgroundColor: colors.water }, props.style]}
      onLayout={handleLayout}
    >
      <div
        ref={containerRef}
        inert={!props.isInteractive}
        style={{ position: 'absolute', inset: 0 }}
      />
      {map &&
        markers.map(marker => (
          <MapLibreMarker
            key={`${marker.id}-${marker.kind}`}
            maplibre={maplibre}
            map={map}
            marker={marker}
            colorScheme={colorScheme}
            onPress={props.onMarkerPress}
            onDragEnd={props.onMarkerDragEnd}
          />
        ))}
      <Text
        style={[
          styles.attribution,
          { bottom: props.attributionInset, color: colors.label, backgroundColor: colors.land },
        ]}
      >
        © OpenStreetMap, GeoNames
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  attribution: {
    ...fonts.regular,
    position: 'absolute',
    right: 10,
    marginBottom: 4,
    fontSize: 8,
    paddingHorizontal: 4,
    borderRadius: 5,
    opacity: 0.8,
    pointerEvents: 'none',
  },
});
