import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { useToast } from '../../components/useToast';
import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';

export function RemoveParticipantSheet({ rideId, participant, onClose }) {
  const { t } = useTranslation('rides');
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [removeParticipant, { isLoading, error }] = useWrite(api.endpoints.removeRideParticipant, {
    showsErrorToast: false,
    onSuccess: handleRemoved,
  });

  const { userId, displayName: name } = participant;

  function handleRemoved() {
    onClose();
    showToast(t('participants.removed', { name }));
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('participants.removeTitle', { name })}
      message={t('participants.removeMessage')}
      confirmLabel={t('participants.remove')}
      isDestructive
      isBusy={isLoading}
      disabledReason={offlineReason}
      error={error}
      onConfirm={() => removeParticipant({ id: rideId, userId })}
      onClose={onClose}
    />
  );
}
