import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteCursorProvider } from '../../../components/map/RouteCursor';
import { Notice } from '../../../components/Notice';
import { RideMap } from '../../../components/rides/RideMap';
import { RideOverview } from '../../../components/rides/RideOverview';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { QueryContent } from '../../../components/states/QueryContent';
import { useIsOffline } from '../../../data/useIsOffline';
import { radii } from '../../../theme/dimensions';

/** The server previews a new ride, which has none of the participants of an edited one. */
function buildOtherRiderView(previewedRide, editedRide) {
  const { participants, joinedCount } = editedRide ?? previewedRide;
  return {
    ...previewedRide,
    participants,
    joinedCount,
    isOrganiser: false,
    participantState: null,
  };
}

export function RidePreview({ wizard: { preview, editedRide } }) {
  const { t } = useTranslation('wizard');
  const isOffline = useIsOffline();

  if (isOffline && !preview.currentData) {
    return <Notice message={t('preview.offline')} />;
  }
  return (
    <QueryContent query={preview} skeleton={<DetailSkeleton />}>
      {ride => (
        <RouteCursorProvider>
          <RideMap ride={ride} style={styles.map} />
          <RideOverview ride={buildOtherRiderView(ride, editedRide)} />
        </RouteCursorProvider>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.card },
});
