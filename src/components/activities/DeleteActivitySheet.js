import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useOfflineReason } from '../states/useOfflineReason';
import { useToast } from '../useToast';

export function DeleteActivitySheet({ activity, isVisible, onClose, onDeleted }) {
  const { t } = useTranslation('activities');
  const { formatDate, formatDistance } = useFormatters();
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [deleteActivity, deletion] = useWrite(api.endpoints.deleteActivity, {
    onSuccess: handleSuccess,
    showsErrorToast: false,
  });

  function handleSuccess() {
    showToast(t('deletion.done'));
    onClose();
    onDeleted?.();
  }

  function handleClose() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('deletion.title')}
      message={t('deletion.message', {
        distance: formatDistance(activity.distanceKm),
        date: formatDate(activity.startedAt, activity.timeZone),
      })}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isBusy={deletion.isLoading}
      disabledReason={offlineReason}
      error={deletion.error}
      onConfirm={() => deleteActivity({ id: activity.id })}
      onClose={handleClose}
    />
  );
}
