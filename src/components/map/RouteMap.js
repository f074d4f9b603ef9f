import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../data/useIsOffline';
import { spacing } from '../../theme/dimensions';
import { mapColors } from '../../theme/mapColors';
import { RouteLine } from '../RouteLine';
import { expandPadding } from './mapCamera';
import { computeBounds, decodeCoordinates, splitRouteLines } from './mapGeometry';
import { MapView } from './MapView';

// Room for the start dot, which overhangs the line's bounds.
const LINE_PADDING = spacing.sm;

function FallbackLine({ polyline, straightRanges, colorScheme, padding }) {
  const { top, right, bottom, left } = expandPadding(padding);

  return (
    <RouteLine
      polyline={polyline}
      isDashed={straightRanges?.length > 0}
      color={colorScheme === 'dark' ? 'onFill' : 'accentFill'}
      padding={LINE_PADDING}
      style={[styles.fallbackLine, { top, right, bottom, left }]}
    />
  );
}

function OnlineMap(props) {
  const { polyline, meetingPoint, markers = [], straightRanges, padding, ...mapProps } = props;
  const { t } = useTranslation();
  const [hasLoadError, setHasLoadError] = useState(false);
  const coordinates = useMemo(() => decodeCoordinates(polyline), [polyline]);
  const lines = useMemo(
    () => splitRouteLines(coordinates, straightRanges ?? []),
    [coordinates, straightRanges],
  );

  const start = meetingPoint ?? coordinates[0];

  function handleLoadError() {
    setHasLoadError(true);
    props.onLoadError?.();
  }

  if (hasLoadError) {
    return <FallbackLine {...props} />;
  }
  return (
    <MapView
      accessibilityLabel={t('routeMap')}
      lines={lines}
      {...mapProps}
      camera={{ bounds: computeBounds([start, ...coordinates]), padding }}
      markers={[{ id: 'start', kind: 'start', coordinate: start }, ...markers]}
      style={StyleSheet.absoluteFill}
      onLoadError={handleLoadError}
    />
  );
}

/**
 * A map fitted to an encoded polyline, with a dot at `meetingPoint` or else at the line's start.
 * A route's `straightRanges` are dashed.
 * Offline, or when tiles fail, the line is drawn alone. Other props are those of MapView.
 */
export function RouteMap({ colorScheme = 'dark', isInteractive = false, style, ...props }) {
  const isOffline = useIsOffline();

  // Going online mounts a new OnlineMap, which clears an earlier load error.
  const Content = isOffline ? FallbackLine : OnlineMap;

  return (
    <View style={[styles.frame, { backgroundColor: mapColors[colorScheme].land }, style]}>
      <Content {...props} colorScheme={colorScheme} isInteractive={isInteractive} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fallbackLine: { position: 'absolute', margin: -LINE_PADDING },
});
