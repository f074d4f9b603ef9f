import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../data/useWrite';
import { ListRow } from './ListRow';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { useOfflineReason } from './states/useOfflineReason';
import { useToast } from './useToast';

/**
 * Deletes `id` through the mutation `endpoint`, after a confirmation.
 * `textPrefix` is the translation key that holds `action`, `title`, `message` and `done`.
 */
export function DeleteRow({ endpoint, id, textPrefix, onDeleted }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteItem, { isLoading, error }] = useWrite(endpoint, {
    showsErrorToast: false,
    onSuccess: handleDeleted,
  });

  function handleDeleted() {
    setIsConfirming(false);
    showToast(t(`${textPrefix}.done`));
    onDeleted();
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        title={t(`${textPrefix}.action`)}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${textPrefix}.title`)}
        message={t(`${textPrefix}.message`)}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isBusy={isLoading}
        disabledReason={offlineReason}
        error={error}
        onConfirm={() => deleteItem({ id })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
