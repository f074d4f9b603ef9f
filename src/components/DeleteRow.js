import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from './ListRow';
import { ConfirmWriteSheet } from './sheets/ConfirmWriteSheet';

/**
 * Deletes `id` through the mutation `endpoint`, after a confirmation.
 * `textPrefix` is the translation key that holds `action`, `title`, `message` and `done`.
 */
export function DeleteRow({ endpoint, id, textPrefix, onDeleted }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={Trash2}
        title={t(`${textPrefix}.action`)}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmWriteSheet
          endpoint={endpoint}
          args={{ id }}
          title={t(`${textPrefix}.title`)}
          message={t(`${textPrefix}.message`)}
          confirmLabel={t('actions.delete')}
          successMessage={t(`${textPrefix}.done`)}
          isDestructive
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
