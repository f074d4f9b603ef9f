import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { useActivityQueue } from '../../data/activityQueue';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { AveragePacePreview } from './AveragePacePreview';
import { ManualActivityFields } from './ManualActivityFields';
import {
  convertToFormValues,
  createEmptyValues,
  createManualActivitySchema,
} from './manualActivityForm';
import { SavedActivityResult } from './SavedActivityResult';
import { useSaveManualActivity } from './useSaveManualActivity';

/** The `queuedActivityId` parameter opens a refused queue entry for correction. */
export function ManualActivityScreen({ navigation, route }) {
  const { t } = useTranslation('activities');
  const formatters = useFormatters();
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const refusedEntry = useActivityQueue().entries.find(
    entry => entry.id === route.params?.queuedActivityId,
  );
  const { saveActivity, refusal } = useSaveManualActivity(refusedEntry?.id);
  const schema = useMemo(() => createManualActivitySchema(formatters), [formatters]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: refusedEntry
      ? convertToFormValues(refusedEntry.body, formatters)
      : createEmptyValues(),
  });
  const { discardSheet, allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const [savedProgress, setSavedProgress] = useState(null);

  async function handleSave(body) {
    const { outcome, progress } = await saveActivity(body);
    if (outcome === 'refused') {
      return;
    }
    haptics.triggerSuccess();
    if (progress?.challenges.length > 0 || progress?.battles.length > 0) {
      allowLeaving();
      setSavedProgress(progress);
      return;
    }
    showToast(t(`manual.${outcome}`));
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  if (savedProgress) {
    return <SavedActivityResult progress={savedProgress} />;
  }

  const footer = (
    <>
      <ErrorNotice error={refusal ?? refusedEntry?.refusal} />
      <Button
        label={t('manual.save')}
        isBusy={form.formState.isSubmitting}
        onPress={form.handleSubmit(handleSave)}
      />
    </>
  );

  return (
    <StackScreen title={t('manual.title')} footer={footer}>
      <ManualActivityFields form={form} />
      <AveragePacePreview control={form.control} schema={schema} />
      {discardSheet}
    </StackScreen>
  );
}
