import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { ConfirmWriteSheet } from '../sheets/ConfirmWriteSheet';

export function DeleteActivitySheet({ activity, onClose, onDeleted }) {
  const { t } = useTranslation('activities');
  const { formatDate, formatDistance } = useFormatters();

  return (
    <ConfirmWriteSheet
      endpoint={api.endpoints.deleteActivity}
      args={{ id: activity.id }}
      title={t('deletion.title')}
      message={t('deletion.message', {
        distance: formatDistance(activity.distanceKm),
        date: formatDate(activity.startedAt, activity.timeZone),
      })}
      confirmLabel={t('common:actions.delete')}
      successMessage={t('deletion.done')}
      isDestructive
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
}
