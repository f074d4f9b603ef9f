import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api, useMarkChatReadMutation } from '../api';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOffline } from '../useIsOffline';
import { selectIsInterrupted } from './chatConnectionsSlice';

/**
 * Moves the rider's read marker to `sentAt` whenever the chat is on screen and connected. A change
 * of `unseenCount` repeats the request, which updates the unread badges.
 */
export function useMarkChatRead(rideId, { sentAt, unseenCount }) {
  const dispatch = useDispatch();
  const [markChatRead] = useMarkChatReadMutation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const isInterrupted = useSelector(state => selectIsInterrupted(state, rideId));
  const canMarkRead = isFocused && isAppActive && !isOffline && !isInterrupted;

  useEffect(() => {
    if (!canMarkRead || !sentAt) {
      return;
    }
    markChatRead({ id: rideId, body: { sentAt } }).then(({ data }) =>
      dispatch(api.util.updateQueryData('getChat', { id: rideId }, chat => ({ ...chat, ...data }))),
    );
  }, [canMarkRead, dispatch, markChatRead, rideId, sentAt, unseenCount]);
}
