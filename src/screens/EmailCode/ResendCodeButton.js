import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/OnlineButton';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 30;

export function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const [createEmailCode, { isLoading }] = useWriteWithToast(api.endpoints.createEmailCode, {
    onSuccess: handleSent,
  });

  function handleSent() {
    restartCountdown();
    showToast(t('emailCode.resent'));
    onSent();
  }

  return (
    <OnlineButton
      variant="ghost"
      label={remainingS > 0 ? t('emailCode.resendIn', { remainingS }) : t('emailCode.resend')}
      isBusy={isLoading}
      isDisabled={remainingS > 0}
      onPress={() => createEmailCode({ body: { email } })}
    />
  );
}
