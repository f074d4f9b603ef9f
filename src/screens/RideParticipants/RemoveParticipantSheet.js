import { useTranslation } from 'react-i18next';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { api } from '../../data/api';

export function RemoveParticipantSheet({ rideId, participant, onClose }) {
  const { t } = useTranslation('rides');

  const { userId, displayName: name } = participant;

  return (
    <ConfirmWriteSheet
      endpoint={api.endpoints.removeRideParticipant}
      args={{ id: rideId, userId }}
      title={t('participants.removeTitle', { name })}
      message={t('participants.removeMessage')}
      confirmLabel={t('participants.remove')}
      successMessage={t('participants.removed', { name })}
      isDestructive
      onClose={onClose}
    />
  );
}
