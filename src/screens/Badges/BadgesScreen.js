import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { StatisticRow } from '../../components/StatisticRow';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useCurrentMonth } from '../../data/useChallenges';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';
import { MedalGrid } from './MedalGrid';
import { useMedalMonths } from './useMedalMonths';

function BadgeTotals({ totals: { badgeCount, pointsTotal }, badges }) {
  const { t } = useTranslation('challenges');
  const { formatNumber } = useFormatters();
  const currentMonth = useCurrentMonth();

  const monthCount = badges.filter(badge => badge.month === currentMonth).length;
  const statistics = [
    { label: t('badges.count'), value: formatNumber(badgeCount) },
    { label: t('badges.thisMonth'), value: formatNumber(monthCount) },
    { label: t('badges.points'), value: formatNumber(pointsTotal), color: 'points' },
  ];

  return (
    <HeroCard>
      <StatisticRow statistics={statistics} />
    </HeroCard>
  );
}

function BadgesSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={90} radius={radii.hero} />
      <Skeleton width={72} height={12} />
      <Card>
        <Row justify="space-around">
          {[0, 1, 2].map(index => (
            <Column key={index} gap="sm" align="center">
              <Skeleton width={78} height={78} radius={radii.pill} />
              <Skeleton width={70} height={12} />
              <Skeleton width={36} height={12} />
            </Column>
          ))}
        </Row>
      </Card>
    </SkeletonGroup>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const query = useMedalMonths();
  const { seeChallenges } = useNavigationActions();

  return (
    <StackScreen title={t('badges.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={item => item.month}
        header={
          query.items.length > 0 && <BadgeTotals totals={query.firstPage} badges={query.badges} />
        }
        getSectionTitle={item => formatMonth(item.month)}
        renderItem={({ item }) => <MedalGrid challenges={item.challenges} />}
        skeleton={<BadgesSkeleton />}
        empty={
          <EmptyState
            illustration="trophy"
            title={t('badges.emptyTitle')}
            message={t('badges.emptyMessage')}
            action={seeChallenges}
          />
        }
      />
    </StackScreen>
  );
}
