import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFileErrorCode } from '../../activityFiles/ActivityFileError';
import { Notice } from '../../components/Notice';
import { OnlineButton } from '../../components/OnlineButton';
import { readRouteFile } from '../../components/routeEditor/readRouteFile';
import { useImportActions } from '../../data/activityImport/useActivityImport';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useWriteWithToast } from '../../data/useWriteWithToast';

export function SaveAsRouteButton({ entry }) {
  const { t } = useTranslation('fileImport');
  const { fileSystem } = usePlatformAdapters();
  const { markSavedAsRoute } = useImportActions();
  const [isReading, setIsReading] = useState(false);
  const [fileErrorCode, setFileErrorCode] = useState(null);
  const [createRoute, { isLoading }] = useWriteWithToast(api.endpoints.createRoute, {
    onSuccess: route => markSavedAsRoute(entry, route.id),
  });

  async function saveRoute() {
    setIsReading(true);
    try {
      const body = await readRouteFile(entry.file, fileSystem);
      createRoute({ body, idempotencyKey: `${entry.id}-route` });
    } catch (error) {
      setFileErrorCode(getFileErrorCode(error));
    }
    setIsReading(false);
  }

  if (fileErrorCode) {
    return <Notice tone="danger" message={t(`fileErrors.${fileErrorCode}`)} />;
  }
  return (
    <OnlineButton
      variant="secondary"
      size="small"
      label={t('saveAsRoute')}
      isBusy={isReading || isLoading}
      onPress={saveRoute}
    />
  );
}
