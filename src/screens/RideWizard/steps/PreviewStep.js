import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { RideMap } from '../../../components/rides/RideMap';
import { RideOverview } from '../../../components/rides/RideOverview';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { QueryContent } from '../../../components/states/QueryContent';
import { api } from '../../../data/api';
import { useIsOffline } from '../../../data/useIsOffline';
import { usePostResult } from '../../../data/usePostResult';
import { radii } from '../../../theme/dimensions';
import { MeetingDistanceNotice } from './MeetingDistanceNotice';
import { StepSummary } from './StepSummary';

const OTHER_RIDER_VIEW = { isOrganiser: false, participantState: null };

export function PreviewStep({ wizard, heading }) {
  const { t } = useTranslation('wizard');
  const isOffline = useIsOffline();
  const preview = usePostResult(
    api.endpoints.previewRide,
    wizard.areFieldsComplete ? wizard.fields : null,
  );
  const showRefusal = useEffectEvent(wizard.showRefusal);

  useEffect(() => {
    if (preview.error) {
      showRefusal(preview.error);
    }
  }, [preview.error]);

  return (
    <ScreenScrollView>
      {heading}
      {wizard.editedRide?.joinedCount > 1 && <Notice message={t('edit.participantsAreTold')} />}
      <MeetingDistanceNotice wizard={wizard} />
      {isOffline && !preview.currentData ? (
        <Notice message={t('preview.offline')} />
      ) : (
        <QueryContent query={preview} skeleton={<DetailSkeleton />}>
          {ride => (
            <>
              <RideMap ride={ride} style={styles.map} />
              <RideOverview ride={{ ...ride, ...OTHER_RIDER_VIEW }} />
            </>
          )}
        </QueryContent>
      )}
      <StepSummary wizard={wizard} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.sheet },
});
