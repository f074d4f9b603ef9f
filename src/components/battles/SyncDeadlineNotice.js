import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/useIsOffline';
import { Notice } from '../Notice';

/** Shown offline. Without a `deadline` it states the rule, because the cache can lack a battle. */
export function SyncDeadlineNotice({ deadline }) {
  const { t } = useTranslation('battles');
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return deadline ? (
    <Notice tone="warning" icon={Swords} message={t('sync.deadline', { time: deadline })} />
  ) : (
    <Notice tone="neutral" icon={Swords} message={t('sync.rule')} />
  );
}
