import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { AllLeftOutState } from '../../components/activities/AllLeftOutState';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { EmptyState } from '../../components/states/EmptyState';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useProfile } from '../../data/useSession';
import { NextStepRows } from './NextStepRows';

/** Null when a ride suits the rider, although a clash or a declined invitation keeps it from the hero. */
function getEmptyReason({ emptyReason, items }) {
  return emptyReason ?? (items.every(ride => ride.verdict === 'too_hard') ? 'too_hard' : null);
}

function NoActivities({ exclusionReasons, ...emptyStateProps }) {
  return exclusionReasons.length > 0 ? (
    <AllLeftOutState reasons={exclusionReasons} />
  ) : (
    <AddRidesEmptyState {...emptyStateProps} />
  );
}

/** Says why `home.recommendations` has no hero, and offers next steps. `variant` is EmptyState's. */
export function NoRecommendations({ home, variant }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { createRide } = useNavigationActions();
  const { travelRadiusKm } = useProfile();
  const { formatNearestRide } = useRideFormatters();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  const reason = getEmptyReason(home.recommendations);
  const nearestRideText = formatNearestRide(home.recommendations);
  const hasActivities = reason !== 'no_activities';
  const hasNoRideAnywhere = reason === 'no_matches' && !nearestRideText;

  function getAction() {
    if (hasNoRideAnywhere) {
      return createRide;
    }
    return reason !== 'no_matches' && travelRadiusKm !== null
      ? { label: t('rides:travelRadius.widen'), onPress: () => setIsChoosingRadius(true) }
      : { label: t('empty.browse'), onPress: () => navigation.navigate('Discover') };
  }

  if (!reason) {
    return null;
  }
  const emptyStateProps = {
    variant,
    illustration: 'home',
    title: t(`empty.${reason}.title`),
    message: [t(`empty.${reason}.message`), nearestRideText].filter(Boolean).join('\n'),
  };
  return (
    <>
      {hasActivities ? (
        <EmptyState {...emptyStateProps} action={getAction()} />
      ) : (
        <NoActivities {...emptyStateProps} exclusionReasons={home.exclusionReasons} />
      )}
      <NextStepRows
        hasActivities={hasActivities}
        showsCreateRide={!hasNoRideAnywhere}
        rideMatchMail={home.rideMatchMail}
      />
      <TravelRadiusSheet isVisible={isChoosingRadius} onClose={() => setIsChoosingRadius(false)} />
    </>
  );
}
