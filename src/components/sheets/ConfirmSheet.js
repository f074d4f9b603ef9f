import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../states/ErrorNotice';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** Stays open after `onConfirm`, so that it can show `isBusy` and then any `error`. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  disabledReason,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        disabledReason={disabledReason}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
