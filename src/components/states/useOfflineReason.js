import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/useIsOffline';

/** The `disabledReason` of an action that needs the server; undefined while online. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return useIsOffline() ? t('offline') : undefined;
}
