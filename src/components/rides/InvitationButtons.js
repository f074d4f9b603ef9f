import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { Button } from '../Button';
import { Row } from '../Row';
import { JoinButton } from './JoinButton';

export function InvitationButtons({ ride, size, ...joinHandlers }) {
  const { t } = useTranslation('rides');
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [declineInvitation, { isLoading }] = useWriteWithToast(
    api.endpoints.declineRideInvitation,
    { onSuccess: () => showToast(t('invitation.declined')) },
  );

  return (
    <Row align="flex-start">
      <Button
        label={t('invitation.decline')}
        variant="secondary"
        size={size}
        isBusy={isLoading}
        isDisabled={isOffline}
        onPress={() => declineInvitation({ id: ride.id })}
        isFlexible
      />
      <JoinButton ride={ride} size={size} {...joinHandlers} isFlexible />
    </Row>
  );
}
