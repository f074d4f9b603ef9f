import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, useGetHomeQuery } from '../api';
import { selectSavedResponse } from '../offlineCacheSlice';
import { useIsOffline } from '../useIsOffline';
import { revisionSaved, selectStoredChat, selectStoredRideIds } from './chatMessagesSlice';
import { refreshMessages } from './fetchMessages';

function isChatSaved(state, { rideId, revision }) {
  const hasStatus = Boolean(selectSavedResponse(state, 'getChat', { id: rideId }));
  return hasStatus && selectStoredChat(state, rideId)?.revision === revision;
}

function saveChat({ rideId, revision }) {
  return async dispatch => {
    const options = { subscribe: false, forceRefetch: true };
    const results = await Promise.all([
      dispatch(api.endpoints.getChat.initiate({ id: rideId }, options)),
      dispatch(refreshMessages(rideId)),
    ]);
    if (results.every(result => !result.error)) {
      dispatch(revisionSaved({ rideId, revision }));
    }
  };
}

function saveChangedChats(rides) {
  return (dispatch, getState) => {
    const rideIds = new Set([...rides.map(ride => ride.id), ...selectStoredRideIds(getState())]);
    for (const rideId of rideIds) {
      const revision = rides.find(ride => ride.id === rideId)?.chatRevision ?? null;
      if (!isChatSaved(getState(), { rideId, revision })) {
        dispatch(saveChat({ rideId, revision }));
      }
    }
  };
}

/**
 * Saves the chat of each joined upcoming ride, opened or not, when its `chatRevision` changes. Any
 * other stored chat is fetched once, under the revision null, which erases it if the rider has left.
 */
export function useChatPrefetch() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const { data: home, fulfilledTimeStamp } = useGetHomeQuery();

  // An unchanged response is applied too, which repeats a failed request.
  useEffect(() => {
    if (home && !isOffline) {
      dispatch(saveChangedChats(home.upcomingRides.items));
    }
  }, [dispatch, home, fulfilledTimeStamp, isOffline]);
}
