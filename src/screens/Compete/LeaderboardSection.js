import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { useBottomClearance } from '../../components/screen/useBottomClearance';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE, PodiumSkeleton } from './Podium';
import { SectionToolbar } from './SectionToolbar';

const SCOPES = ['friends', 'all'];
const PERIODS = ['month', 'all'];
const PAGE_SIZE = 30;

function EmptyCard({ hasNoFriends }) {
  const { t } = useTranslation('battles');
  const navigation = useNavigation();

  const context = hasNoFriends ? 'noFriends' : undefined;
  const action = hasNoFriends
    ? { label: t('findFriends'), onPress: () => navigation.navigate('Friends') }
    : { label: t('seeChallenges'), onPress: () => navigation.setParams({ section: 'challenges' }) };

  return (
    <EmptyState
      variant="card"
      illustration={hasNoFriends ? 'friends' : 'trophy'}
      title={t('leaderboard.emptyTitle', { context })}
      message={t('leaderboard.emptyMessage', { context })}
      action={action}
    />
  );
}

export function LeaderboardSection() {
  const { t } = useTranslation('battles');
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const [scope, setScope] = useState('friends');
  const [period, setPeriod] = useState('month');
  const query = usePagedQuery(api.endpoints.getLeaderboard, { scope, period, limit: PAGE_SIZE });

  const ownRow = query.firstPage?.ownRow;
  const hasNoFriends = scope === 'friends' && query.items.length === 1;
  const rows = hasNoFriends ? [] : query.items;
  const podiumRows = rows.slice(0, PODIUM_SIZE).filter(row => row.points > 0);
  const scopeOptions = SCOPES.map(value => ({ value, label: t(`leaderboard.scopes.${value}`) }));

  const header = (
    <>
      <Row>
        {PERIODS.map(value => (
          <Chip
            key={value}
            label={t(`leaderboard.periods.${value}`)}
            isSelected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
      </Row>
      {podiumRows.length > 0 && <Podium rows={podiumRows} />}
    </>
  );
  return (
    <>
      <SectionToolbar>
        <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
      </SectionToolbar>
      <PagedList
        key={scope}
        testID="leaderboard-list"
        query={{ ...query, items: rows.slice(podiumRows.length) }}
        keyExtractor={row => row.userId}
        header={header}
        renderItem={({ item }) => <LeaderboardRow row={item} />}
        skeleton={<PodiumSkeleton />}
        empty={podiumRows.length === 0 && <EmptyCard hasNoFriends={hasNoFriends} />}
        contentContainerStyle={ownRow && styles.list}
      />
      {ownRow && (
        <View testID="own-rank" style={[styles.pinned, { paddingBottom: bottomClearance }]}>
          <LeaderboardRow row={ownRow} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  list: { gap: spacing.sm, paddingBottom: spacing.md },
  pinned: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
