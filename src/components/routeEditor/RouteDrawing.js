import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/useIsOffline';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { MapPanel } from '../map/MapPanel';
import { ErrorNotice } from '../states/ErrorNotice';
import { Text } from '../Text';
import { DrawingMap } from './DrawingMap';
import { RouteTotals, RouteTotalsSkeleton } from './RouteTotals';

const NO_WAYPOINTS = [];

function DrawingHint({ name }) {
  const { t } = useTranslation('routeEditor');

  return (
    <Column gap="xs">
      <Text variant="cardTitle">{t(`hints.${name}.title`)}</Text>
      <Text variant="secondary">{t(`hints.${name}.message`)}</Text>
    </Column>
  );
}

function DrawingSummary({ source, preview, onChange }) {
  const isOffline = useIsOffline();

  const waypointCount = source?.waypoints.length ?? 0;

  if (waypointCount < 2) {
    return <DrawingHint name={waypointCount === 0 ? 'start' : 'next'} />;
  }
  if (preview.error) {
    return isOffline ? (
      <DrawingHint name="offline" />
    ) : (
      <ErrorNotice error={preview.error} onRetry={preview.refetch} />
    );
  }
  if (!preview.data) {
    return <RouteTotalsSkeleton />;
  }
  return (
    <RouteTotals
      line={preview.data}
      enteredClimbM={source.elevationGainM}
      isUpdating={preview.isFetching}
      isDrawn
      onClimbChange={elevationGainM => onChange({ ...source, elevationGainM })}
    />
  );
}

export function RouteDrawing({ source, preview, onChange }) {
  const isCompact = useIsCompactWidth();

  // Entered climbing is kept when waypoints change, and reset when they are cleared.
  function changeWaypoints(waypoints) {
    onChange(waypoints.length > 0 ? { ...source, waypoints } : { waypoints });
  }

  return (
    <>
      <DrawingMap
        waypoints={source?.waypoints ?? NO_WAYPOINTS}
        preview={preview}
        onChange={changeWaypoints}
      />
      <MapPanel>
        <Column gap="sm" style={!isCompact && styles.summary}>
          <DrawingSummary source={source} preview={preview} onChange={onChange} />
        </Column>
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  // Has the height of the totals, so that loading them does not resize the map.
  summary: { minHeight: 96, justifyContent: 'center' },
});
