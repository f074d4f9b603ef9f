import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../data/useWrite';
import { ListRow } from '../ListRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useOfflineReason } from '../states/useOfflineReason';
import { useToast } from '../useToast';

/** Deletes a route through the mutation `endpoint`, after a confirmation. */
export function DeleteRouteRow({ endpoint, routeId, onDeleted }) {
  const { t } = useTranslation('routes');
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteRoute, { isLoading, error }] = useWrite(endpoint, {
    showsErrorToast: false,
    onSuccess: handleDeleted,
  });

  function handleDeleted() {
    setIsConfirming(false);
    showToast(t('delete.done'));
    onDeleted();
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        title={t('delete.action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isBusy={isLoading}
        disabledReason={offlineReason}
        error={error}
        onConfirm={() => deleteRoute({ id: routeId })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
