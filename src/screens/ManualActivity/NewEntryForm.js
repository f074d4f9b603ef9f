import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SyncDeadlineNotice } from '../../components/battles/SyncDeadlineNotice';
import { useSyncDeadline } from '../../components/battles/useSyncDeadline';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/screen/StackScreen';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useActivityQueue } from '../../data/activityQueue';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { AveragePacePreview } from './AveragePacePreview';
import { ManualActivityFields } from './ManualActivityFields';
import {
  convertToFormValues,
  createInitialValues,
  createManualActivitySchema,
} from './manualActivityForm';
import { SavedActivityResult } from './SavedActivityResult';
import { useDefaultStart } from './useDefaultStart';
import { useEntryCompletion } from './useEntryCompletion';
import { useEntryConfirmation } from './useEntryConfirmation';
import { useErrorUntilEdit } from './useErrorUntilEdit';
import { useSaveManualActivity } from './useSaveManualActivity';

export function NewEntryForm({ queuedActivityId, rideValues }) {
  const { t } = useTranslation('activities');
  const formatters = useFormatters();
  const { timeZone } = useProfile();
  const refusedEntry = useActivityQueue().entries.find(entry => entry.id === queuedActivityId);
  const { saveActivity, isSaving, refusal } = useSaveManualActivity(refusedEntry?.id);
  const schema = useMemo(() => createManualActivitySchema(formatters), [formatters]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: refusedEntry
      ? convertToFormValues(refusedEntry.body, formatters)
      : createInitialValues(rideValues, formatters),
  });
  const markStartChosen = useDefaultStart(form, {
    timeZone,
    isChosen: Boolean(refusedEntry ?? rideValues),
  });
  const syncDeadline = useSyncDeadline(useWatch({ control: form.control, name: 'startedAt' }));
  const error = useErrorUntilEdit(form, refusal ?? refusedEntry?.refusal);
  const { completeEntry, savedProgress, discardSheet } = useEntryCompletion(form);
  const { requestSave, confirmationSheet } = useEntryConfirmation(handleSave);

  async function handleSave(body) {
    const { outcome, progress } = await saveActivity(body);
    if (outcome === 'queued' && syncDeadline) {
      completeEntry({ message: t('battles:sync.queued', { time: syncDeadline }) });
    } else if (outcome !== 'refused') {
      const hasNews = progress?.challenges.length > 0 || progress?.battles.length > 0;
      completeEntry({ message: t(`manual.${outcome}`), progress: hasNews ? progress : null });
    }
  }

  if (savedProgress) {
    return <SavedActivityResult progress={savedProgress} />;
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={t('manual.save')} isBusy={isSaving} onPress={form.handleSubmit(requestSave)} />
    </>
  );

  return (
    <StackScreen title={t('manual.title')} footer={footer}>
      <SyncDeadlineNotice deadline={syncDeadline} />
      <ManualActivityFields form={form} timeZone={timeZone} onStartTimeChange={markStartChosen} />
      <AveragePacePreview control={form.control} schema={schema} />
      {discardSheet}
      {confirmationSheet}
    </StackScreen>
  );
}
