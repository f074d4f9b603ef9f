import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { ErrorNotice } from '../states/ErrorNotice';
import { useOfflineReason } from '../states/useOfflineReason';
import { StatusPill } from '../StatusPill';
import { Column } from '../Column';
import { MapPanel } from '../map/MapPanel';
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
  const { t } = useTranslation('routeEditor');
  const offlineReason = useOfflineReason();

  const waypointCount = source?.waypoints.length ?? 0;

  if (waypointCount < 2) {
    return <DrawingHint name={waypointCount === 0 ? 'start' : 'next'} />;
  }
  if (preview.error) {
    return offlineReason ? (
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
      defaultStatus={<StatusPill tone="success" icon={Check} label={t('onRoads')} />}
      onClimbChange={elevationGainM => onChange({ ...source, elevationGainM })}
    />
  );
}

export function RouteDrawing({ source, preview, onChange }) {
  const isCompact = useIsCompactWidth();

  return (
    <>
      <DrawingMap
        waypoints={source?.waypoints ?? NO_WAYPOINTS}
        line={preview.data}
        onChange={waypoints => onChange({ ...source, waypoints })}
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
  // As high as the totals, so that their arrival does not shift the map between two taps.
  summary: { minHeight: 96, justifyContent: 'center' },
});
