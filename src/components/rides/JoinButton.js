import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useNotificationPermission } from '../../data/notifications/useNotificationPermission';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { Button } from '../Button';
import { useOfflineReason } from '../states/useOfflineReason';

/** `onJoined` receives the ride's new detail, and replaces the confirming toast. */
export function JoinButton({ ride, onJoinStart, onJoined, ...buttonProps }) {
  const { t } = useTranslation('rides');
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const { requestPermissionOnce } = useNotificationPermission();
  const offlineReason = useOfflineReason();
  const [joinRide, { isLoading }] = useWriteWithToast(api.endpoints.joinRide, {
    onSuccess: handleJoined,
  });

  const refusalReason = ride.joinRefusalCode && t(`join.refusals.${ride.joinRefusalCode}`);

  function handlePress() {
    onJoinStart?.(ride);
    joinRide({ id: ride.id });
  }

  function handleJoined(joinedRide) {
    haptics.triggerSuccess();
    if (onJoined) {
      onJoined(joinedRide);
    } else {
      showToast(t('join.done'));
    }
    requestPermissionOnce();
  }

  return (
    <Button
      label={t('join.action')}
      isBusy={isLoading}
      disabledReason={offlineReason ?? refusalReason}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
