import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { AllLeftOutState } from '../../components/activities/AllLeftOutState';
import { EasedPaceNotice } from '../../components/activities/EasedPaceNotice';
import { FitnessHeadline } from '../../components/activities/FitnessHeadline';
import { Button } from '../../components/Button';
import { FindFirstRideRow } from '../../components/firstRide/FindFirstRideRow';
import { HeroCard } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { OnlineButton } from '../../components/OnlineButton';
import { RowGroup } from '../../components/RowGroup';
import { Illustration } from '../../components/states/Illustration';
import { useGetFitnessProfileQuery } from '../../data/api';
import { useAccountValue } from '../../data/useAccountValue';
import { OnboardingStep } from './OnboardingStep';
import { useFinishOnboarding } from './useFinishOnboarding';

export function OnboardingRidesScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { data: fitnessProfile } = useGetFitnessProfileQuery();
  const { finishOnboarding, isFinishing } = useFinishOnboarding();
  const [, setFirstRideAnswers] = useAccountValue('firstRideAnswers');

  const hasRides = Boolean(fitnessProfile?.ftpProxySpeedKmh);
  const isAllLeftOut = fitnessProfile?.exclusionReasons.length > 0;

  function findFirstRide(answers) {
    setFirstRideAnswers(answers);
    finishOnboarding();
  }

  const footer = (
    <OnlineButton
      variant={hasRides ? 'primary' : 'secondary'}
      label={t(hasRides ? 'onboarding.finish' : 'onboarding.later')}
      isBusy={isFinishing}
      onPress={finishOnboarding}
    />
  );
  return (
    <OnboardingStep
      stepNumber={2}
      title={t(hasRides ? 'onboarding.readyTitle' : 'onboarding.ridesTitle')}
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      {hasRides && (
        <HeroCard media={<Illustration name="home" size="banner" />}>
          <FitnessHeadline profile={fitnessProfile} />
          <Button
            variant="secondary"
            icon={Upload}
            label={t('onboarding.importMore')}
            onPress={() => navigation.navigate('Import')}
          />
        </HeroCard>
      )}
      {isAllLeftOut && <AllLeftOutState reasons={fitnessProfile.exclusionReasons} />}
      {!hasRides && !isAllLeftOut && (
        <AddRidesEmptyState
          variant="hero"
          title={t('onboarding.importTitle')}
          message={t('onboarding.importMessage')}
        />
      )}
      {hasRides ? (
        <EasedPaceNotice profile={fitnessProfile} />
      ) : (
        <RowGroup>
          <FindFirstRideRow onSubmit={findFirstRide} />
        </RowGroup>
      )}
      <Notice icon={Lock} message={t('onboarding.privacy')} />
    </OnboardingStep>
  );
}
