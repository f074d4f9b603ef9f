import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useFileExport } from '../../data/useFileExport';
import { useIsOffline } from '../../data/useIsOffline';
import { ListRow } from '../ListRow';

export function ExportDataRow() {
  const { t } = useTranslation('account');
  const isOffline = useIsOffline();
  const { exportFile, isExporting } = useFileExport(api.endpoints.exportAccountData);

  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={t(isExporting ? 'export.preparing' : 'export.description')}
      isBusy={isExporting}
      disabled={isOffline}
      onPress={() => exportFile({})}
    />
  );
}
