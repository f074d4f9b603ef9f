import { zodResolver } from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '../../components/form/Field';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormTextField } from '../../components/form/FormTextField';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';

const SCOPES = ['ride', 'series'];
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
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { reason } });
  const [isConfirming, setIsConfirming] = useState(false);
  const [scope, setScope] = useState('ride');
  const audience = getAudience(ride.cancellationRecipientCounts[scope]);
  const [cancelRide, write] = useWrite(api.endpoints.cancelRide, {
    onSuccess: () => showToast(t('cancel.done', audience)),
  });
  const otherError = useTextRefusal(setError, write.error);

  function openSheet() {
    write.reset();
    setScope('ride');
    setIsConfirming(true);
  }

  return (
    <>
      {children(openSheet)}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('cancel.title')}
        message={t('cancel.message', audience)}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        write={write}
        error={otherError}
        onConfirm={handleSubmit(fields => cancelRide({ id: ride.id, body: { ...fields, scope } }))}
        onClose={() => setIsConfirming(false)}
      >
        {ride.isWeekly && (
          <Field hint={t(`weekly:cancel.${ride.nextStartAt ? scope : 'series'}`)}>
            <SegmentedControl
              options={SCOPES.map(value => ({ value, label: t(`weekly:scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          </Field>
        )}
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

/** The translation options for a text about the riders who are notified. */
function getAudience(recipientCount) {
  return recipientCount > 0 ? { count: recipientCount } : { context: 'alone' };
}
