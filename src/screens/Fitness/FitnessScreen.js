import Eye from 'lucide-react-native/icons/eye';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { AllLeftOutState } from '../../components/activities/AllLeftOutState';
import { EasedPaceNotice } from '../../components/activities/EasedPaceNotice';
import { FitnessHeadline } from '../../components/activities/FitnessHeadline';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useGetFitnessProfileQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { FitnessSkeleton } from './FitnessSkeleton';
import { HabitsCard } from './HabitsCard';
import { PaceTrendCard } from './PaceTrendCard';
import { WeeklyDistanceCard } from './WeeklyDistanceCard';

function FitnessContent({ profile }) {
  const { t } = useTranslation('activities');
  const { importRides } = useNavigationActions();
  const { formatPaceBand } = useFormatters();

  const { paceRange, paceTrend } = profile;

  return (
    <>
      <HeroCard>
        <FitnessHeadline profile={profile} />
        <Text variant="secondary">{t('fitness.paceExplanation')}</Text>
      </HeroCard>
      <EasedPaceNotice profile={profile} action={importRides} />
      <WeeklyDistanceCard weeklyDistances={profile.weeklyDistances} />
      {paceTrend.length > 0 && <PaceTrendCard paceTrend={paceTrend} />}
      <HabitsCard
        preferredDays={profile.preferredDays}
        preferredStartHour={profile.preferredStartHour}
      />
      <RowGroup footnote={t('fitness.privacy')}>
        <ListRow
          icon={Eye}
          title={t('fitness.publicRange')}
          value={formatPaceBand(paceRange.minKmh, paceRange.maxKmh)}
        />
      </RowGroup>
      <RowGroup>
        <NavigationRow
          screenName="Activities"
          icon={List}
          title={t('list.title')}
          subtitle={t('fitness.activitiesHint')}
        />
      </RowGroup>
    </>
  );
}

export function FitnessScreen() {
  const { t } = useTranslation('activities');
  const query = useGetFitnessProfileQuery();

  const exclusionReasons = query.currentData?.exclusionReasons ?? [];

  return (
    <StackScreen title={t('fitness.title')} onRefresh={query.refetch}>
      <QueryContent
        query={query}
        skeleton={<FitnessSkeleton />}
        isEmpty={profile => profile.ftpProxySpeedKmh === null}
        empty={
          exclusionReasons.length > 0 ? (
            <AllLeftOutState reasons={exclusionReasons} />
          ) : (
            <AddRidesEmptyState
              title={t('fitness.emptyTitle')}
              message={t('fitness.emptyMessage')}
            />
          )
        }
      >
        {profile => <FitnessContent profile={profile} />}
      </QueryContent>
    </StackScreen>
  );
}
