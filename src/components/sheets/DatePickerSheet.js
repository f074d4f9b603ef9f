import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from './Sheet';

/** Frames a platform's date or time control where the platform has no dialog for it. */
export function DatePickerSheet({ title, isInvalid, onConfirm, onCancel, children }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible
      title={title}
      footer={<Button label={t('actions.done')} isDisabled={isInvalid} onPress={onConfirm} />}
      onClose={onCancel}
    >
      {children}
    </Sheet>
  );
}
