import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useEditForm } from '../../components/form/useEditForm';
import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { AveragePacePreview } from './AveragePacePreview';
import { ManualActivityFields } from './ManualActivityFields';
import { convertToFormValues, createManualActivitySchema } from './manualActivityForm';
import { SavedActivityResult } from './SavedActivityResult';
import { useEntryCompletion } from './useEntryCompletion';
import { useEntryConfirmation } from './useEntryConfirmation';
import { useErrorUntilEdit } from './useErrorUntilEdit';

export function EditEntryForm({ activity }) {
  const { t } = useTranslation('activities');
  const formatters = useFormatters();
  const [updateActivity, write] = useWrite(api.endpoints.updateActivity, {
    onSuccess: handleSuccess,
  });
  const schema = useMemo(() => createManualActivitySchema(formatters), [formatters]);
  const { form, pickChanges } = useEditForm({
    savedValues: convertToFormValues(activity, formatters),
    resolver: zodResolver(schema),
    write,
  });
  const error = useErrorUntilEdit(form, write.error);
  const { completeEntry, savedProgress, discardSheet } = useEntryCompletion(form);
  const { requestSave, confirmationSheet } = useEntryConfirmation(body =>
    updateActivity({ id: activity.id, body: pickChanges(body) }),
  );

  function handleSuccess({ progress }) {
    const hasAward = progress?.challenges.some(challenge => challenge.isNewlyCompleted);
    completeEntry({ message: t('manual.saved'), progress: hasAward ? progress : null });
  }

  if (savedProgress) {
    return <SavedActivityResult progress={savedProgress} />;
  }
  return (
    <FormScreen
      title={t('manual.editTitle')}
      write={write}
      error={error}
      submitLabel={t('manual.save')}
      onSubmit={form.handleSubmit(requestSave)}
    >
      <ManualActivityFields form={form} timeZone={activity.timeZone} />
      <AveragePacePreview control={form.control} schema={schema} />
      {discardSheet}
      {confirmationSheet}
    </FormScreen>
  );
}
