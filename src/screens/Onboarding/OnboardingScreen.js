import { useTranslation } from 'react-i18next';
import { DisplayNameField, useDisplayNameForm } from '../../components/account/DisplayNameField';
import { RegionSettings } from '../../components/account/RegionSettings';
import { UnitsRow } from '../../components/account/UnitsRow';
import { useTextRefusal } from '../../components/form/useTextRefusal';
import { OnlineButton } from '../../components/OnlineButton';
import { RowGroup } from '../../components/RowGroup';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { api } from '../../data/api';
import { useAccountValue } from '../../data/useAccountValue';
import { useProfile } from '../../data/useSession';
import { useWrite } from '../../data/useWrite';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { OnboardingStep } from './OnboardingStep';
import { ProfilePreview } from './ProfilePreview';
import { SkipOnboardingButton } from './SkipOnboardingButton';

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation('account');
  const isCompactWidth = useIsCompactWidth();
  const { displayName } = useProfile();
  // Persisted, because the OS may kill the app in the background during the next step.
  const [hasChosenName, setHasChosenName] = useAccountValue('hasChosenName');
  const { control, formState, handleSubmit, setError } = useDisplayNameForm(
    hasChosenName ? displayName : '',
  );
  const [updateProfile, { isLoading, error }] = useWrite(api.endpoints.updateProfile, {
    onSuccess: handleNameSaved,
  });
  const otherError = useTextRefusal(setError, error);

  function handleNameSaved() {
    setHasChosenName(true);
    navigation.navigate('OnboardingRides');
  }

  const footer = (
    <>
      <ErrorNotice error={otherError} />
      <OnlineButton
        label={t('onboarding.continue')}
        isBusy={isLoading}
        onPress={handleSubmit(body => updateProfile({ body }))}
      />
    </>
  );
  return (
    <OnboardingStep
      stepNumber={1}
      title={t('onboarding.profileTitle')}
      action={<SkipOnboardingButton hasUnsavedName={formState.isDirty} />}
      footer={footer}
    >
      {!isCompactWidth && <ProfilePreview control={control} />}
      <DisplayNameField control={control} placeholder={t('name.placeholder')} />
      <RegionSettings />
      <RowGroup>
        <UnitsRow />
      </RowGroup>
    </OnboardingStep>
  );
}
