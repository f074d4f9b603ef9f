import { useTranslation } from 'react-i18next';
import { NoPointsState } from '../../components/battles/NoPointsState';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { usePointsBalance } from '../../data/usePointsBalance';
import { NewBattleForm } from './NewBattleForm';
import { useBattleSetup } from './useBattleSetup';

export function NewBattleScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('battles');
  const balance = usePointsBalance();
  const query = useBattleSetup(params?.rematchBattleId);

  const { friends = [], previousBattle } = query.currentData ?? {};
  const onlyFriendId = friends.length === 1 ? friends[0].userId : undefined;

  if (friends.length > 0 && balance > 0) {
    return (
      <NewBattleForm
        friends={friends}
        balance={balance}
        opponentId={previousBattle?.rivalId ?? params?.opponentId ?? onlyFriendId}
        previousBattle={previousBattle}
      />
    );
  }
  const noFriends = (
    <EmptyState
      illustration="friends"
      title={t('new.noFriendsTitle')}
      message={t('new.noFriendsMessage')}
      action={{ label: t('findFriends'), onPress: () => navigation.navigate('Friends') }}
    />
  );
  return (
    <StackScreen title={t('new.title')}>
      <QueryContent query={query}>
        {() =>
          friends.length === 0 ? noFriends : <NoPointsState title={t('new.noPointsTitle')} />
        }
      </QueryContent>
    </StackScreen>
  );
}
