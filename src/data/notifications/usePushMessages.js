import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import { refreshMessages } from '../chat/fetchMessages';
import { usePlatformAdapters } from '../PlatformAdaptersContext';

/** The cached data that a message about each type of subject makes stale. */
const STALE_TAGS = {
  ride: ['Chat', 'Rides'],
  chat: ['Chat'],
  friendship: ['Friends', 'Riders'],
  rider: ['Friends', 'Points', 'Profile', 'Riders', 'Rides'],
  challenge: ['Challenges', 'Points', 'Profile'],
  battle: ['Battles', 'Points', 'Profile'],
};

function listStaleTags({ type, subjectType }) {
  if (type === 'reconnected') {
    return Object.values(STALE_TAGS).flat();
  }
  // A chat message can arrive between the read of an unread count and the start of delivery.
  return type === 'connected' ? STALE_TAGS.chat : (STALE_TAGS[subjectType] ?? []);
}

/** Displays each push and refreshes the cache, except for the open chat, which has its own socket. */
export function usePushMessages(visibleSubject) {
  const dispatch = useDispatch();
  const { pushGateway, notifications } = usePlatformAdapters();

  async function displayNotification({ id, title, body, subjectType, subjectId }) {
    if ((await notifications.getPermissionStatus()) === 'granted') {
      // A shared id makes a chat's latest message replace its previous one.
      const displayId = subjectType === 'chat' ? subjectId : id;
      await notifications.displayNotification({
        id: displayId,
        title,
        body,
        data: { subjectType, subjectId },
      });
    }
  }

  const handleMessage = useEffectEvent(message => {
    const { type, subjectType, subjectId } = message;
    const isOpenChat =
      subjectType === 'chat' &&
      visibleSubject?.subjectType === 'chat' &&
      visibleSubject.subjectId === subjectId;
    if (isOpenChat) {
      return;
    }
    dispatch(api.util.invalidateTags(['Notifications', ...listStaleTags(message)]));
    if (subjectType === 'chat') {
      dispatch(refreshMessages(subjectId));
    }
    if (type === 'notification') {
      displayNotification(message);
    }
  });

  useEffect(() => pushGateway.onMessage(message => handleMessage(message)), [pushGateway]);
}
