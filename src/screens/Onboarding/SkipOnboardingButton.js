import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useProfile } from '../../data/useSession';
import { useFinishOnboarding } from './useFinishOnboarding';

export function SkipOnboardingButton({ hasUnsavedName }) {
  const { t } = useTranslation('account');
  const { displayName } = useProfile();
  const { finishOnboarding, isFinishing } = useFinishOnboarding();
  const [isConfirming, setIsConfirming] = useState(false);

  function skipOnboarding() {
    setIsConfirming(false);
    finishOnboarding();
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t('onboarding.skip.action')}
        isBusy={isFinishing}
        onPress={hasUnsavedName ? () => setIsConfirming(true) : skipOnboarding}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('onboarding.skip.title')}
        message={t('onboarding.skip.message', { displayName })}
        confirmLabel={t('onboarding.skip.confirm')}
        onConfirm={skipOnboarding}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
