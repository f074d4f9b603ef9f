import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useIsOffline } from '../../data/useIsOffline';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';

/**
 * Returns the props of a button that sends, answers or cancels a friend request with `rider`.
 * @param {'requestFriendship' | 'acceptFriendRequest' | 'declineFriendRequest' | 'cancelFriendRequest'} operationId
 */
export function useFriendshipWrite(operationId, { userId, friendshipId, displayName: name }) {
  const { t } = useTranslation('friends');
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [runWrite, { isLoading }] = useWriteWithToast(api.endpoints[operationId], {
    onSuccess: friendship =>
      showToast(t(`outcomes.${friendship?.status ?? 'cancelled'}`, { name })),
  });

  const args = friendshipId ? { id: friendshipId } : { body: { addresseeId: userId } };
  return { isBusy: isLoading, isDisabled: isOffline, onPress: () => runWrite(args) };
}
