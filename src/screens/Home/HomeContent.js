import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { MissingHomeTownNotice } from '../../components/rides/MissingHomeTownNotice';
import { useRefetchAll } from '../../data/useRefetchAll';
import { ActiveChallengesSection } from './ActiveChallengesSection';
import { BattleInvitationsSection } from './BattleInvitationsSection';
import { FinishedRideSection } from './FinishedRideSection';
import { JoinedRideSheet } from './JoinedRideSheet';
import { NearbyRoutesSection } from './NearbyRoutesSection';
import { NextRideSection } from './NextRideSection';
import { NoRecommendations } from './NoRecommendations';
import { RecommendationList } from './RecommendationList';
import { RideDayHero } from './RideDayHero';
import { RideHero } from './RideHero';
import { RideInvitationsSection } from './RideInvitationsSection';
import { SimilarRidersSection } from './SimilarRidersSection';
import { usePinnedHero } from './usePinnedHero';

const MAX_INVITATION_COUNT = 2;

/** The sections of a `getHome` response. A ride appears in one section only, and there is one hero. */
export function HomeContent({ home, nextRide, rideDay }) {
  const { t } = useTranslation('home');
  const { recommendations, finishedRide } = home;
  const { hero, pinHero, unpinHero } = usePinnedHero(rideDay ? null : recommendations.hero);
  const refetchAll = useRefetchAll();
  const [joinedRide, setJoinedRide] = useState(null);

  const invitations = home.invitedRides.items
    .filter(ride => ride.id !== hero?.id)
    .slice(0, MAX_INVITATION_COUNT);
  // A rider with an unanswered ride may have had no break.
  const showsEasedPace = recommendations.isPaceEased && !finishedRide;

  function handleJoined(ride) {
    unpinHero();
    setJoinedRide(ride);
  }

  function handleRefresh() {
    unpinHero();
    return refetchAll();
  }

  const header = (
    <>
      {rideDay && <RideDayHero {...rideDay} />}
      {finishedRide && <FinishedRideSection key={finishedRide.ride.id} {...finishedRide} />}
      {nextRide && !rideDay && <NextRideSection ride={nextRide} />}
      {recommendations.emptyReason !== 'no_activities' && <MissingHomeTownNotice />}
      {showsEasedPace && <Notice icon={Sprout} message={t('easedPace')} />}
      {hero && <RideHero key={hero.id} ride={hero} onJoinStart={pinHero} onJoined={handleJoined} />}
      <RideInvitationsSection rides={invitations} onJoined={handleJoined} />
      {!hero && !recommendations.hero && (
        <NoRecommendations home={home} variant={rideDay ? 'card' : 'hero'} />
      )}
      <BattleInvitationsSection battles={home.pendingBattles.items} />
    </>
  );
  const otherSections = (
    <>
      <NearbyRoutesSection routes={home.nearbyRoutes} />
      <ActiveChallengesSection challenges={home.challenges.items} />
      <SimilarRidersSection riders={home.similarRiders.items} />
    </>
  );
  return (
    <>
      <RecommendationList
        firstPage={recommendations}
        excludedRideIds={[hero?.id, ...invitations.map(ride => ride.id)]}
        header={header}
        otherSections={otherSections}
        onRefresh={handleRefresh}
      />
      {joinedRide && <JoinedRideSheet ride={joinedRide} onClose={() => setJoinedRide(null)} />}
    </>
  );
}
