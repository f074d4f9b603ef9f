import { useTranslation } from 'react-i18next';
import { AddRideButton } from '../../components/activities/AddRideButton';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { StackScreen } from '../../components/screen/StackScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { api, useGetChallengeQuery } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { useIsOffline } from '../../data/useIsOffline';
import { useSavedResponse } from '../../data/useSavedResponse';
import { ChallengeChart } from './ChallengeChart';
import { ChallengeHero } from './ChallengeHero';
import { ChallengeRules } from './ChallengeRules';
import { ChallengeSkeleton } from './ChallengeSkeleton';
import { CountingActivities } from './CountingActivities';
import { RouteCoverageCard } from './RouteCoverageCard';

export function ChallengeDetailScreen({ route: { params } }) {
  const { t } = useTranslation('challenges');
  const isOffline = useIsOffline();
  const query = useGetChallengeQuery({ id: params.challengeId });
  const savedList = useSavedResponse(api.endpoints.listChallenges);

  const challenge = query.currentData;

  if (!challenge && !query.error && !isOffline) {
    return <ChallengeSkeleton title={t('detail.title')} />;
  }
  if (isUnavailable(query.error)) {
    return <DetailErrorScreen title={t('detail.title')} query={query} />;
  }
  if (!challenge) {
    const summary = savedList?.data.items.find(({ id }) => id === params.challengeId);
    return (
      <StackScreen title={t('detail.title')} updatedAt={summary && savedList.updatedAt}>
        {isOffline && summary && <ChallengeCard challenge={summary} isPressable={false} />}
        <QueryContent query={query} />
      </StackScreen>
    );
  }
  const { kind, activities, daysLeft, lateEntry, progress } = challenge;
  const isOpen = (daysLeft !== null || Boolean(lateEntry)) && !progress.completedAt;
  return (
    <HeroDetailScreen
      title={t(`kinds.${kind}.name`)}
      hero={<ChallengeHero challenge={challenge} />}
      footer={isOpen && <AddRideButton isRecordedOnly={kind === 'route'} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      {kind === 'route' && <RouteCoverageCard challenge={challenge} />}
      {kind !== 'route' && activities.length > 0 && <ChallengeChart challenge={challenge} />}
      {(isOpen || activities.length > 0) && <CountingActivities challenge={challenge} />}
      <ChallengeRules challenge={challenge} />
    </HeroDetailScreen>
  );
}
