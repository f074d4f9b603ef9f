import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomClearance } from '../../components/screen/useBottomClearance';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LeaderboardFilters } from './LeaderboardFilters';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE, PodiumSkeleton } from './Podium';
import { SectionToolbar } from './SectionToolbar';
import { useVisibleRiderIds } from './useVisibleRiderIds';

const PAGE_SIZE = 30;

function NoRanking({ hasNoFriends }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();

  const context = hasNoFriends ? 'noFriends' : undefined;
  const action = hasNoFriends
    ? { label: t('findFriends'), onPress: () => navigation.navigate('Friends') }
    : {
        label: t('challenges:seeChallenges'),
        onPress: () => navigation.setParams({ section: 'challenges' }),
      };

  return (
    <EmptyState
      illustration={hasNoFriends ? 'friends' : 'trophy'}
      title={t('leaderboard.emptyTitle', { context })}
      message={t('leaderboard.emptyMessage', { context })}
      action={action}
    />
  );
}

function Ranking({ filters }) {
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const query = usePagedQuery(api.endpoints.getLeaderboard, { ...filters, limit: PAGE_SIZE });

  const hasNoFriends = filters.scope === 'friends' && query.items.length === 1;
  const hasRanking = !hasNoFriends && query.items[0]?.points > 0;
  const rows = hasRanking ? query.items : [];
  const podiumRows = rows.slice(0, PODIUM_SIZE).filter(row => row.points > 0);
  const ownRow = query.firstPage?.ownRow;
  const { visibleRiderIds, listProps } = useVisibleRiderIds(podiumRows);
  const isPinned = (hasRanking || ownRow?.points > 0) && !visibleRiderIds.includes(ownRow.userId);

  return (
    <>
      <PagedList
        {...listProps}
        testID="leaderboard-list"
        query={{ ...query, items: rows.slice(podiumRows.length) }}
        keyExtractor={row => row.userId}
        header={hasRanking && <Podium rows={podiumRows} />}
        renderItem={({ item }) => <LeaderboardRow row={item} />}
        skeleton={<PodiumSkeleton />}
        empty={!hasRanking && <NoRanking hasNoFriends={hasNoFriends} />}
        contentContainerStyle={[styles.list, isPinned && styles.listAbovePinned]}
      />
      {isPinned && (
        <View testID="own-rank" style={[styles.pinned, { paddingBottom: bottomClearance }]}>
          <LeaderboardRow row={ownRow} />
        </View>
      )}
    </>
  );
}

export function LeaderboardSection() {
  const [filters, setFilters] = useState({ scope: 'friends', period: 'month' });

  return (
    <>
      <SectionToolbar>
        <LeaderboardFilters filters={filters} onChange={setFilters} />
      </SectionToolbar>
      <Ranking key={`${filters.scope} ${filters.period}`} filters={filters} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { gap: spacing.sm },
  listAbovePinned: { paddingBottom: spacing.md },
  pinned: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
