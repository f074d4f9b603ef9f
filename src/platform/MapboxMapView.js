import { Camera, MapView } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { handleFeaturePress } from '../components/map/handleFeaturePress';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, useCameraTarget } from '../components/map/mapCamera';
import { convertToBounds, convertToCoordinate } from '../components/map/mapGeometry';
import { createMapSources, POINTS_SOURCE_ID } from '../components/map/mapSources';
import { spacing } from '../theme/dimensions';
import { MapboxAttribution } from './MapboxAttribution';
import { MapboxMarker } from './MapboxMarker';
import { MapboxSource } from './MapboxSource';

const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
const FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

function createCameraStop({ bounds, center, zoom, padding }, animationDuration) {
  return {
    bounds,
    centerCoordinate: center,
    zoomLevel: zoom,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
    animationDuration,
  };
}

/** src/components/map/MapView.js documents the props. */
export function MapboxMapView(props) {
  const { colorScheme, isInteractive, lines, markers, points, selectedPointId } = props;
  const cameraRef = useRef(null);
  const pointsSourceRef = useRef(null);
  const hasUserMovedRef = useRef(false);
  const cameraTarget = useCameraTarget(props.camera);
  const [initialCameraStop] = useState(() => createCameraStop(cameraTarget, 0));
  const [isLoaded, setIsLoaded] = useState(false);
  const sources = useMemo(
    () => createMapSources({ lines, points, selectedPointId, colorScheme, fontStack: FONT_STACK }),
    [lines, points, selectedPointId, colorScheme],
  );
  const ornamentBottom = props.attributionInset + spacing.sm;

  function moveCamera(target) {
    cameraRef.current?.setCamera(createCameraStop(target, CAMERA_ANIMATION_MS));
  }

  useEffect(() => {
    if (isLoaded) {
      moveCamera(cameraTarget);
    }
  }, [isLoaded, cameraTarget]);

  async function getClusterLeaves(cluster) {
    const leaves = await pointsSourceRef.current.getClusterLeaves(
      cluster,
      cluster.properties.point_count,
      0,
    );
    return leaves.features;
  }

  function handlePointsPress({ features }) {
    return handleFeaturePress(features[0], {
      selectedPointId,
      padding: cameraTarget.padding,
      getClusterLeaves,
      moveCamera,
      onPointPress: props.onPointPress,
    });
  }

  // On Android the idle event follows the end of the gesture, so its `isGestureActive` is false.
  function handleCameraChanged({ gestures }) {
    hasUserMovedRef.current ||= gestures.isGestureActive;
  }

  function handleMapIdle({ properties }) {
    props.onRegionChange?.({
      center: convertToCoordinate(properties.center),
      bounds: convertToBounds(properties.bounds.sw, properties.bounds.ne),
      zoom: properties.zoom,
      isUserInteraction: hasUserMovedRef.current,
    });
    hasUserMovedRef.current = false;
  }

  // The event also fires for each failed tile, which leaves a loaded map usable.
  function handleLoadingError() {
    if (!isLoaded) {
      props.onLoadError?.();
    }
  }

  return (
    <View aria-label={props.accessibilityLabel} style={[styles.frame, props.style]}>
      <MapView
        style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}
        styleURL={STYLE_URLS[colorScheme]}
        projection="mercator"
        localizeLabels={{ locale: props.languageCode }}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
        attributionEnabled={isInteractive}
        attributionPosition={{ bottom: ornamentBottom, right: spacing.sm }}
        // Android cannot clip a SurfaceView to a card's rounded corners.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        onPress={({ geometry }) => props.onPress?.(convertToCoordinate(geometry.coordinates))}
        onCameraChanged={handleCameraChanged}
        onMapIdle={handleMapIdle}
        onDidFinishLoadingStyle={() => setIsLoaded(true)}
        onMapLoadingError={handleLoadingError}
      >
        <Camera ref={cameraRef} defaultSettings={initialCameraStop} maxZoomLevel={MAX_ZOOM} />
        {sources.map(source => (
          <MapboxSource
            key={source.id}
            source={source}
            {...(source.id === POINTS_SOURCE_ID && {
              ref: pointsSourceRef,
              onPress: handlePointsPress,
            })}
          />
        ))}
        {markers.map(marker => (
          <MapboxMarker
            key={marker.id}
            marker={marker}
            colorScheme={colorScheme}
            onPress={props.onMarkerPress}
            onDragEnd={props.onMarkerDragEnd}
          />
        ))}
      </MapView>
      {!isInteractive && (
        <MapboxAttribution colorScheme={colorScheme} bottom={props.attributionInset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
