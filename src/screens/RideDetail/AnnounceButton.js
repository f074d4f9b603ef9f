import { zodResolver } from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { FormTextField } from '../../components/form/FormTextField';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { OnlineButton } from '../../components/OnlineButton';
import { Sheet } from '../../components/sheets/Sheet';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';

const TEXT_LIMITS = FIELD_LIMITS.postRideAnnouncement.text;
const resolver = zodResolver(z.object({ text: createTextSchema(TEXT_LIMITS) }));

/** The form state persists while the sheet is closed. */
export function AnnounceButton({ rideId }) {
  const { t } = useTranslation('rideDay');
  const { showToast } = useToast();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver,
    defaultValues: { text: '' },
  });
  const [isOpen, setIsOpen] = useState(false);
  const [postAnnouncement, write] = useWrite(api.endpoints.postRideAnnouncement, {
    onSuccess: handlePosted,
  });
  const otherError = useTextRefusal(setError, write.error);

  const submitForm = handleSubmit(body => postAnnouncement({ id: rideId, body }));

  function handlePosted() {
    reset();
    setIsOpen(false);
    showToast(t('announcement.sent'));
  }

  const footer = (
    <>
      <ErrorNotice error={otherError} />
      <OnlineButton
        label={t(write.needsRetry ? 'common:actions.retry' : 'announcement.send')}
        isBusy={write.isLoading}
        onPress={write.needsRetry ? write.retryWrite : submitForm}
      />
    </>
  );
  return (
    <>
      <Button
        label={t('announcement.post')}
        icon={Megaphone}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('announcement.post')}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{t('announcement.hint')}</Text>
        <FormTextField
          control={control}
          name="text"
          label={t('announcement.title')}
          placeholder={t('announcement.placeholder')}
          maxCharacters={TEXT_LIMITS.maxLength}
          readOnly={write.needsRetry}
          multiline
        />
      </Sheet>
    </>
  );
}
