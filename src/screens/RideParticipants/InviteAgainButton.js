import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';

export function InviteAgainButton({ rideId, participant: { userId, displayName } }) {
  const { t } = useTranslation('rides');
  const { showToast } = useToast();
  const [inviteRiders, { isLoading }] = useWriteWithToast(api.endpoints.inviteRiders, {
    onSuccess: () => showToast(t('wizard:invite.sent', { count: 1 })),
  });

  return (
    <IconButton
      icon={MailPlus}
      label={t('participants.inviteAgain', { name: displayName })}
      variant="control"
      isBusy={isLoading}
      onPress={() => inviteRiders({ id: rideId, body: { inviteeIds: [userId] } })}
    />
  );
}
