import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 30;

export function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation('account');
  const offlineReason = useOfflineReason();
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
    <Button
      variant="ghost"
      label={remainingS > 0 ? t('emailCode.resendIn', { remainingS }) : t('emailCode.resend')}
      isBusy={isLoading}
      isDisabled={remainingS > 0}
      disabledReason={offlineReason}
      onPress={() => createEmailCode({ body: { email } })}
    />
  );
}
