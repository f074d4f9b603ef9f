import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Column } from '../Column';
import { Notice } from '../Notice';
import { OnlineButton } from '../OnlineButton';
import { StackScreen } from '../screen/StackScreen';
import { ErrorNotice } from '../states/ErrorNotice';
import { useErrorAnnouncement } from '../useErrorAnnouncement';

function RetryFooter({ write }) {
  const { t } = useTranslation();
  useErrorAnnouncement(t('errors.unconfirmed'));

  return (
    <>
      <Notice tone="warning" message={t('errors.unconfirmed')} />
      <OnlineButton
        label={t('actions.retry')}
        isBusy={write.isLoading}
        onPress={write.retryWrite}
      />
    </>
  );
}

/**
 * A screen of fields above the button and the error of `write`. While `write.needsRetry`, the
 * fields are locked and the button resends the same request without validating it again.
 *
 * @param {{write: import('../../data/useWrite').WriteState}} props
 */
export function FormScreen({
  write,
  error = write.error,
  submitLabel,
  disabledReason,
  onSubmit,
  children,
  ...screenProps
}) {
  function handlePress() {
    // A focused input would still take text while the fields are locked.
    Keyboard.dismiss();
    onSubmit();
  }

  const submitFooter = (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        label={submitLabel}
        isBusy={write.isLoading}
        disabledReason={disabledReason}
        onPress={handlePress}
      />
    </>
  );
  return (
    <StackScreen
      footer={write.needsRetry ? <RetryFooter write={write} /> : submitFooter}
      {...screenProps}
    >
      <Column aria-hidden={write.needsRetry} style={write.needsRetry && styles.locked}>
        {children}
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.4, pointerEvents: 'none' },
});
