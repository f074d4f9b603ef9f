import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { acceptsManualEntry } from '../../components/battles/battleStatus';
import { Notice } from '../../components/Notice';
import { useActivityQueue } from '../../data/activityQueue';
import { useFormatters } from '../../i18n/useFormatters';

export function UnsyncedRidesNotice({ battle }) {
  const { t } = useTranslation('battles');
  const { formatDateTime } = useFormatters();
  const { entries } = useActivityQueue();

  const count = entries.filter(entry => acceptsManualEntry(battle, entry.body.startedAt)).length;

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t('sync.waiting', { count })}
      message={t('sync.deadline', { time: formatDateTime(battle.endAt) })}
    />
  );
}
