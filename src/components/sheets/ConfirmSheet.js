import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { OnlineButton } from '../OnlineButton';
import { ErrorNotice } from '../states/ErrorNotice';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** Stays open after `onConfirm`, so that it can show the progress and the `error` of a `write`. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  write,
  error = write?.error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const ConfirmButton = write ? OnlineButton : Button;

  const footer = (
    <>
      <ConfirmButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={write?.isLoading}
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
