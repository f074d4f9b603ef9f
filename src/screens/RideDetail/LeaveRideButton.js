import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { useRideWrite } from '../../data/rides/useRideWrite';
import { useToast } from '../../data/useToast';

export function LeaveRideButton({ rideId, style }) {
  const { t } = useTranslation('rides');
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveRide, { isLoading, error, reset }] = useRideWrite(api.endpoints.leaveRide, {
    showsErrorToast: false,
    onSuccess: () => showToast(t('leave.done')),
  });

  function openSheet() {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label={t('leave.action')} variant="secondary" onPress={openSheet} style={style} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.keep')}
        isDestructive
        isBusy={isLoading}
        disabledReason={offlineReason}
        error={error}
        onConfirm={() => leaveRide({ id: rideId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
