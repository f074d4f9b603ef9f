import { useGetChatQuery } from '../api';

/** Set `skip` unless the rider has joined the ride. */
export function useChatUnreadCount(rideId, { skip = false } = {}) {
  const { currentData: chat } = useGetChatQuery({ id: rideId }, { skip });
  return chat?.unreadCount ?? 0;
}
