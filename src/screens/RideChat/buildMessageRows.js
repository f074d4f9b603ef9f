const GROUP_GAP_MS = 5 * 60 * 1000;

/**
 * Marks where days and groups begin. A group is a run of one rider's messages, within a day and
 * without a long pause; it shows the rider's name once and the time once.
 *
 * @param {object[]} messages Newest first. An unconfirmed message has no `sentAt`.
 * @param {(instant: string) => string} getDateKey
 */
export function buildMessageRows(messages, getDateKey) {
  const dateKeys = messages.map(({ sentAt }) => sentAt && getDateKey(sentAt));

  function continuesGroup(index) {
    const [message, previous] = [messages[index], messages[index + 1]];
    return (
      message?.senderId === previous?.senderId &&
      dateKeys[index] === dateKeys[index + 1] &&
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= GROUP_GAP_MS
    );
  }

  return messages.map((message, index) => ({
    ...message,
    startsDay: Boolean(message.sentAt) && dateKeys[index] !== dateKeys[index + 1],
    startsGroup: !continuesGroup(index),
    endsGroup: !continuesGroup(index - 1),
  }));
}
