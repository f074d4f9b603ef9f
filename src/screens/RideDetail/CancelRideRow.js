import { zodResolver } from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormTextField } from '../../components/form/FormTextField';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useRideWrite } from '../../data/rides/useRideWrite';
import { useToast } from '../../data/useToast';

const REASON_LIMITS = FIELD_LIMITS.cancelRide.reason;
const resolver = zodResolver(z.object({ reason: createTextSchema(REASON_LIMITS) }));

export function CancelRideRow({ ride }) {
  const { t } = useTranslation('rides');

  return (
    <RideCancellation ride={ride}>
      {openSheet => (
        <ListRow icon={Ban} title={t('cancel.action')} isDestructive onPress={openSheet} />
      )}
    </RideCancellation>
  );
}

/** `children(openSheet)` renders the control. The form state persists while the sheet is closed. */
export function RideCancellation({ ride, defaultReason: reason = '', children }) {
  const { t } = useTranslation('rides');
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason } });
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelRide, { isLoading, error, reset }] = useRideWrite(api.endpoints.cancelRide, {
    showsErrorToast: false,
    onSuccess: cancelledRide => showToast(t('cancel.done', getAudience(cancelledRide))),
  });

  function openSheet() {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      {children(openSheet)}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('cancel.title')}
        message={t('cancel.message', getAudience(ride))}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        isBusy={isLoading}
        disabledReason={offlineReason}
        error={error}
        onConfirm={handleSubmit(body => cancelRide({ id: ride.id, body }))}
        onClose={() => setIsConfirming(false)}
      >
        <FormTextField
          control={control}
          name="reason"
          label={t('cancel.reason')}
          placeholder={t('cancel.reasonPlaceholder')}
          maxCharacters={REASON_LIMITS.maxLength}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}

/** The translation options for a text about the riders other than the organiser. */
function getAudience({ joinedCount }) {
  return joinedCount > 1 ? { count: joinedCount - 1 } : { context: 'alone' };
}
