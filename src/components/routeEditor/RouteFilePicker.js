import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileErrorCode } from '../../activityFiles/ActivityFileError';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { Notice } from '../Notice';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { EmptyState } from '../states/EmptyState';
import { readRouteFile } from './readRouteFile';

export function RouteFilePicker({ onPick }) {
  const { t } = useTranslation('routeEditor');
  const { documentPicker, fileSystem } = usePlatformAdapters();
  const [isReading, setIsReading] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function pickFile() {
    setErrorCode(null);
    try {
      const [file] = await documentPicker.pickFiles({ allowMultiple: false });
      if (file) {
        setIsReading(true);
        onPick(await readRouteFile(file, fileSystem));
      }
    } catch (error) {
      setErrorCode(getFileErrorCode(error));
    } finally {
      setIsReading(false);
    }
  }

  return (
    <ScreenScrollView>
      {errorCode && (
        <Notice
          tone="danger"
          title={t('fileImport:fileErrors.title')}
          message={t(`fileImport:fileErrors.${errorCode}`)}
        />
      )}
      <EmptyState
        variant="card"
        illustration="upload"
        title={t('upload.title')}
        message={t('upload.message')}
        action={{
          label: t('upload.action'),
          icon: FileUp,
          variant: 'inverse',
          isBusy: isReading,
          onPress: pickFile,
        }}
      />
    </ScreenScrollView>
  );
}
