import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { NewBattleForm } from './NewBattleForm';
import { useBattleSetup } from './useBattleSetup';

export function NewBattleScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('battles');
  const query = useBattleSetup(params?.rematchBattleId);

  const { friends = [], previousBattle } = query.currentData ?? {};
  const onlyFriendId = friends.length === 1 ? friends[0].userId : undefined;

  if (friends.length > 0) {
    return (
      <NewBattleForm
        friends={friends}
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
      <QueryContent query={query}>{() => noFriends}</QueryContent>
    </StackScreen>
  );
}
