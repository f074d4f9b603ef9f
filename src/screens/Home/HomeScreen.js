import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/notifications/InboxButton';
import { CreateRideButton } from '../../components/rides/CreateRideButton';
import { RideCard } from '../../components/rides/RideCard';
import { TabScreen } from '../../components/screen/TabScreen';
import { PagedList } from '../../components/states/PagedList';
import { api } from '../../data/api';
import { useMyRides } from '../../data/rides/useMyRides';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useRefetchAll } from '../../data/useRefetchAll';
import { useFormatters } from '../../i18n/useFormatters';
import { ActiveChallengesSection } from './ActiveChallengesSection';
import { BattleInvitationsSection } from './BattleInvitationsSection';
import { BestMatchSection } from './BestMatchSection';
import { HomeSection } from './HomeSection';
import { JoinedRideSheet } from './JoinedRideSheet';
import { NextRideSection } from './NextRideSection';
import { NoRecommendations } from './NoRecommendations';
import { partitionHomeRides } from './partitionHomeRides';
import { RideInvitationsSection } from './RideInvitationsSection';
import { SimilarRidersSection } from './SimilarRidersSection';

function renderRide(ride) {
  return <RideCard key={ride.id} ride={ride} showsDistanceAway />;
}

/** BestMatchSection shows the loading and error states of the first page. */
function replaceItems(query, items) {
  return { ...query, items, isLoading: false, error: items.length > 0 ? query.error : undefined };
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatLongDate } = useFormatters();
  const recommendations = usePagedQuery(api.endpoints.listRecommendations);
  const { items: invitedRides } = useMyRides('invited');
  const refetchAll = useRefetchAll();
  const [joinedRide, setJoinedRide] = useState(null);

  const emptyReason = recommendations.firstPage?.emptyReason;
  const { invitations, leadingRides, trailingRides } = partitionHomeRides({
    recommendedRides: recommendations.items,
    invitedRides,
  });

  const actions = (
    <>
      <InboxButton />
      <CreateRideButton />
    </>
  );
  const sections = (
    <>
      <NextRideSection />
      <BestMatchSection query={recommendations} onJoined={setJoinedRide} />
      <RideInvitationsSection rides={invitations} onJoined={setJoinedRide} />
      {emptyReason && <NoRecommendations reason={emptyReason} />}
      <BattleInvitationsSection />
      <HomeSection title={t('alsoForYou')}>{leadingRides.map(renderRide)}</HomeSection>
      <ActiveChallengesSection />
      <SimilarRidersSection />
    </>
  );
  return (
    <TabScreen
      title={t('title')}
      caption={formatLongDate(new Date())}
      actions={actions}
      isScrollable={false}
    >
      <PagedList
        testID="home-list"
        query={replaceItems(recommendations, trailingRides)}
        header={sections}
        renderItem={({ item }) => renderRide(item)}
        getSectionTitle={() => t('moreRides')}
        onRefresh={refetchAll}
      />
      {joinedRide && <JoinedRideSheet ride={joinedRide} onClose={() => setJoinedRide(null)} />}
    </TabScreen>
  );
}
