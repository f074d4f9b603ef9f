import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { api } from '../../data/api';

export function LeaveRideButton({ rideId }) {
  const { t } = useTranslation('rides');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('leave.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        isFlexible
      />
      {isConfirming && (
        <ConfirmWriteSheet
          endpoint={api.endpoints.leaveRide}
          args={{ id: rideId }}
          title={t('leave.title')}
          message={t('leave.message')}
          confirmLabel={t('leave.confirm')}
          cancelLabel={t('leave.keep')}
          successMessage={t('leave.done')}
          isDestructive
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
