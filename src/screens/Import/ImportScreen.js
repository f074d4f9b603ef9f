import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/screen/StackScreen';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { ImportIntro } from './ImportIntro';
import { ImportResults } from './ImportResults';
import { useActivityImport } from './useActivityImport';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation('fileImport');
  const { documentPicker } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const offlineReason = useOfflineReason();
  const { entries, pendingEntries, progress, importFiles, resumeImport, cancelImport } =
    useActivityImport();
  const { discardSheet } = useDiscardConfirmation(progress !== null, 'fileImport:leave');

  async function handleChooseFiles() {
    try {
      const files = await documentPicker.pickFiles({ allowMultiple: true });
      if (files.length > 0) {
        await importFiles(files);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  function renderFooter() {
    if (progress) {
      return <Button variant="secondary" label={t('cancel')} onPress={cancelImport} />;
    }
    if (pendingEntries.length === 0) {
      return <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />;
    }
    return (
      <Button
        label={t('resume', { count: pendingEntries.length })}
        disabledReason={offlineReason}
        onPress={resumeImport}
      />
    );
  }

  if (entries.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <ImportIntro
          onChooseFiles={handleChooseFiles}
          onEnterManually={() => navigation.replace('ManualActivity')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('title')} isScrollable={false} footer={renderFooter()}>
      <ImportResults
        entries={entries}
        progress={progress}
        interruptionError={pendingEntries[0]?.apiError}
        onChooseFiles={handleChooseFiles}
      />
      {discardSheet}
    </StackScreen>
  );
}
