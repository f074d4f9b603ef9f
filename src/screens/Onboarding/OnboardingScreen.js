import { useTranslation } from 'react-i18next';
import { DisplayNameField, useDisplayNameForm } from '../../components/account/DisplayNameField';
import { RegionSettings } from '../../components/account/RegionSettings';
import { UnitsRow } from '../../components/account/UnitsRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { useOfflineReason } from '../../components/states/useOfflineReason';
import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';
import { OnboardingStep } from './OnboardingStep';
import { SkipOnboardingButton } from './SkipOnboardingButton';

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation('account');
  const offlineReason = useOfflineReason();
  const { control, formState, handleSubmit, reset } = useDisplayNameForm('');
  const [updateProfile, { isLoading }] = useWrite(api.endpoints.updateProfile, {
    onSuccess: handleNameSaved,
  });

  function handleNameSaved({ displayName }) {
    reset({ displayName });
    navigation.navigate('OnboardingRides');
  }

  const footer = (
    <Button
      label={t('onboarding.continue')}
      isBusy={isLoading}
      disabledReason={offlineReason}
      onPress={handleSubmit(body => updateProfile({ body }))}
    />
  );
  return (
    <OnboardingStep
      stepNumber={1}
      title={t('onboarding.profileTitle')}
      action={<SkipOnboardingButton hasUnsavedName={formState.isDirty} />}
      footer={footer}
    >
      <DisplayNameField control={control} placeholder={t('name.placeholder')} />
      <RegionSettings />
      <RowGroup>
        <UnitsRow />
      </RowGroup>
    </OnboardingStep>
  );
}
