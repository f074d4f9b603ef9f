import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { removeListedActivity } from '../../data/activityQueries';
import { api } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { ConfirmWriteSheet } from '../sheets/ConfirmWriteSheet';

export function DeleteActivitySheet({ activity, onClose, onDeleted }) {
  const { t } = useTranslation('activities');
  const dispatch = useDispatch();
  const { formatDate, formatDistance } = useFormatters();

  function handleDeleted() {
    dispatch(removeListedActivity(activity.id));
    onDeleted?.();
  }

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
      onSuccess={handleDeleted}
      onClose={onClose}
    />
  );
}
