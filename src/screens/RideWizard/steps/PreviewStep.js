import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { MeetingDistanceNotice } from './MeetingDistanceNotice';
import { RidePreview } from './RidePreview';
import { StepSummary } from './StepSummary';

export function PreviewStep({ wizard, heading }) {
  const { t } = useTranslation('wizard');

  const { editedRide } = wizard;

  return (
    <ScreenScrollView>
      {heading}
      <MeetingDistanceNotice wizard={wizard} />
      {editedRide ? (
        <>
          <StepSummary
            wizard={wizard}
            footnote={editedRide.joinedCount > 1 && t('edit.participantsAreTold')}
          />
          <SectionHeader title={t('preview.heading')} />
          <RidePreview wizard={wizard} />
        </>
      ) : (
        <>
          <RidePreview wizard={wizard} />
          <StepSummary wizard={wizard} title={t('preview.change')} />
        </>
      )}
    </ScreenScrollView>
  );
}
