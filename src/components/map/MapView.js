import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useTheme } from '../../theme/useTheme';
import { declutterMarkers } from './declutterMarkers';
import { computeScreenDistance, MAX_ZOOM } from './mapCamera';

const EMPTY_LIST = [];

/**
 * The app's map. A coordinate is `{lat, lon}`, and bounds are `{south, west, north, east}`.
 *
 * @param {object} props
 * @param {object} props.camera `{bounds}` or `{center, zoom}`, with optional `padding` (a number or
 *   `{top, right, bottom, left}`). The map moves when any value changes, so a new `revision` value
 *   returns it to an unchanged target.
 * @param {'dark' | 'light'} [props.colorScheme] Defaults to that of the theme.
 * @param {boolean} [props.isInteractive] When false, touches reach the parent.
 * @param {{coordinates: object[], color?: string, isDashed?: boolean}[]} [props.lines]
 * @param {object[]} [props.markers] `{id, coordinate, kind}`, with a kind that MapMarker draws, and
 *   optional `label`, `bearingDeg`, `isSelected`, `isDraggable` and `accessibilityLabel`. Markers
 *   that would overlap are reduced by declutterMarkers.
 * @param {{id: string, coordinate: object, label?: string}[]} [props.points] Drawn in clusters.
 * @param {string} [props.selectedPointId]
 * @param {number} [props.attributionInset] Height of whatever covers the map's bottom edge.
 * @param {(coordinate: object) => void} [props.onPress]
 * @param {(id: string) => void} [props.onMarkerPress]
 * @param {(id: string, coordinate: object) => void} [props.onMarkerDragEnd]
 * @param {(id: string) => void} [props.onPointPress]
 * @param {Function} [props.onRegionChange] Receives `{center, bounds, zoom, isUserInteraction}`.
 * @param {() => void} [props.onLoadError]
 */
export function MapView({
  colorScheme,
  isInteractive = true,
  lines = EMPTY_LIST,
  markers = EMPTY_LIST,
  points = EMPTY_LIST,
  attributionInset = 0,
  onRegionChange,
  ...props
}) {
  const { MapView: PlatformMapView } = usePlatformAdapters();
  const { isDark } = useTheme();
  const { i18n } = useTranslation();
  const [zoom, setZoom] = useState(MAX_ZOOM);

  function handleRegionChange(region) {
    setZoom(region.zoom);
    onRegionChange?.(region);
  }

  return (
    <PlatformMapView
      {...props}
      colorScheme={colorScheme ?? (isDark ? 'dark' : 'light')}
      languageCode={i18n.language}
      isInteractive={isInteractive}
      lines={lines}
      markers={declutterMarkers(markers, (first, second) =>
        computeScreenDistance(first, second, zoom),
      )}
      points={points}
      attributionInset={attributionInset}
      onRegionChange={handleRegionChange}
    />
  );
}
