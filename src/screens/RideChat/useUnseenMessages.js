import { useState } from 'react';
import { useProfile } from '../../data/useSession';

/** Within this offset of the inverted list, the latest message is in view. */
export const LATEST_MESSAGE_OFFSET = 80;

/**
 * Other riders' messages that arrive while the list is scrolled up stay unseen until it is back at
 * the latest message. `seenSentAt` is that of the latest seen one, or empty.
 */
export function useUnseenMessages(messages) {
  const profile = useProfile();
  const [sentAtWhenScrolledUp, setSentAtWhenScrolledUp] = useState(null);

  const incomingMessages = messages.filter(message => message.senderId !== profile.id);
  const seenSentAt = sentAtWhenScrolledUp ?? incomingMessages[0]?.sentAt ?? '';

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setSentAtWhenScrolledUp(contentOffset.y > LATEST_MESSAGE_OFFSET ? seenSentAt : null);
  }

  return {
    seenSentAt,
    unseenCount: incomingMessages.filter(message => message.sentAt > seenSentAt).length,
    handleScroll,
  };
}
