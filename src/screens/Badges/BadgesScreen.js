import { useTranslation } from 'react-i18next';
import { useOpenChallengesAction } from '../../components/challenges/useOpenChallengesAction';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { Skeleton } from '../../components/states/Skeleton';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { StatisticRow } from '../../components/StatisticRow';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { BadgeRow } from './BadgeRow';

/** Rows of at most `columnCount` badges. Each month starts a new row. */
function groupIntoRows(challenges, columnCount) {
  const rows = [];
  for (const challenge of challenges) {
    const row = rows.at(-1);
    if (row?.month === challenge.month && row.challenges.length < columnCount) {
      row.challenges.push(challenge);
    } else {
      rows.push({ id: challenge.id, month: challenge.month, challenges: [challenge] });
    }
  }
  return rows;
}

function BadgeTotals({ totals: { badgeCount, pointsTotal } }) {
  const { t } = useTranslation('challenges');
  const { formatNumber } = useFormatters();

  const statistics = [
    { label: t('badges.count'), value: formatNumber(badgeCount) },
    {
      label: t('badges.points'),
      value: formatNumber(pointsTotal),
      color: 'points',
      align: 'right',
    },
  ];

  return (
    <HeroCard>
      <StatisticRow statistics={statistics} size="large" />
    </HeroCard>
  );
}

function BadgesSkeleton({ columnCount }) {
  return (
    <SkeletonGroup>
      <Skeleton height={100} radius={radii.hero} />
      <Row gap="md">
        {Array.from({ length: columnCount }, (_, index) => (
          <Column key={index} isFlexible>
            <Skeleton height={150} radius={radii.card} />
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

export function BadgesScreen() {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const columnCount = useIsCompactWidth() ? 2 : 3;
  const query = usePagedQuery(api.endpoints.listBadges);
  const openChallengesAction = useOpenChallengesAction();

  return (
    <StackScreen title={t('badges.title')} isScrollable={false}>
      <PagedList
        query={{ ...query, items: groupIntoRows(query.items, columnCount) }}
        header={query.items.length > 0 && <BadgeTotals totals={query.firstPage} />}
        getSectionTitle={row => formatMonth(row.month)}
        renderItem={({ item }) => (
          <BadgeRow challenges={item.challenges} columnCount={columnCount} />
        )}
        skeleton={<BadgesSkeleton columnCount={columnCount} />}
        empty={
          <EmptyState
            illustration="trophy"
            title={t('badges.emptyTitle')}
            message={t('badges.emptyMessage')}
            action={openChallengesAction}
          />
        }
      />
    </StackScreen>
  );
}
