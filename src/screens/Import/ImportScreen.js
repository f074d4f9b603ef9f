import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OnlineButton } from '../../components/OnlineButton';
import { StackScreen } from '../../components/screen/StackScreen';
import { useImportActions, useImportSummary } from '../../data/activityImport/useActivityImport';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { ImportIntro } from './ImportIntro';
import { ImportResults } from './ImportResults';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation('fileImport');
  const { documentPicker } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const summary = useImportSummary();
  const { importFiles, resumeImport, dismissImport } = useImportActions();

  // The rider has seen the result of a complete import, so the banner need not repeat it.
  const handleUnmount = useEffectEvent(() => summary?.isComplete && dismissImport());
  useEffect(() => () => handleUnmount(), []);

  async function handleChooseFiles() {
    try {
      const files = await documentPicker.pickFiles({ allowMultiple: true });
      if (files.length > 0) {
        importFiles(files);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  // Cancel is not in the footer, where the second tap of a double tap would press it.
  function renderFooter() {
    if (summary.isRunning) {
      return <Button variant="secondary" label={t('importing')} isBusy />;
    }
    if (summary.remainingCount === 0) {
      return <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />;
    }
    return (
      <OnlineButton label={t('resume', { count: summary.remainingCount })} onPress={resumeImport} />
    );
  }

  if (!summary) {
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
    <StackScreen
      title={t('title')}
      isScrollable={false}
      hasImportBanner={false}
      footer={renderFooter()}
    >
      <ImportResults summary={summary} onChooseFiles={handleChooseFiles} />
    </StackScreen>
  );
}
