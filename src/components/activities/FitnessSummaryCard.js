import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useGetFitnessProfileQuery } from '../../data/api';
import { BarChart } from '../charts/BarChart';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { EmptyState } from '../states/EmptyState';
import { ErrorNotice } from '../states/ErrorNotice';
import { QueryContent } from '../states/QueryContent';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useNavigationActions } from '../useNavigationActions';
import { AllLeftOutState } from './AllLeftOutState';
import { FitnessHeadline } from './FitnessHeadline';
import { FitnessHeroSkeleton } from './FitnessHeroSkeleton';

function EmptySummary() {
  const { t } = useTranslation('activities');
  const { importRides } = useNavigationActions();

  return (
    <EmptyState
      variant="hero"
      illustration="activities"
      title={t('fitness.emptyTitle')}
      message={t('fitness.emptyMessage')}
      action={{ ...importRides, icon: Upload }}
    />
  );
}

/** Loads the rider's fitness profile, and opens the Fitness screen when pressed. */
export function FitnessSummaryCard() {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const query = useGetFitnessProfileQuery();

  // The full-size error state would move the rest of the screen out of the viewport.
  if (query.error && !query.currentData && !query.isFetching) {
    return (
      <ErrorNotice title={t('fitness.loadFailed')} error={query.error} onRetry={query.refetch} />
    );
  }
  if (query.currentData?.exclusionReasons.length > 0) {
    return <AllLeftOutState reasons={query.currentData.exclusionReasons} />;
  }
  return (
    <QueryContent
      query={query}
      skeleton={<FitnessHeroSkeleton />}
      isEmpty={profile => profile.ftpProxySpeedKmh === null}
      empty={<EmptySummary />}
    >
      {profile => (
        <Touchable
          accessibilityHint={t('fitness.openHint')}
          onPress={() => navigation.navigate('Fitness')}
        >
          <HeroCard>
            <FitnessHeadline profile={profile} hasChevron />
            {profile.ridesLast28d > 0 && (
              <Column gap="xs">
                <Text variant="caption" aria-hidden>
                  {t('fitness.weeklyDistance')}
                </Text>
                <BarChart
                  label={t('fitness.weeklyDistance')}
                  bars={profile.weeklyDistances.map(week => ({ value: week.distanceKm }))}
                  height={36}
                />
              </Column>
            )}
          </HeroCard>
        </Touchable>
      )}
    </QueryContent>
  );
}
