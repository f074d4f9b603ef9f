/** The socket state of an open chat, which is merged with its fetched history. */
export const INITIAL_CHAT_STATE = {
  receivedMessages: [],
  outgoingMessages: [],
  removedIds: [],
  isInterrupted: false,
};

function omitMessages(messages, ids) {
  return messages.filter(message => !ids.includes(message.id));
}

export function reduceChat(state, action) {
  const { receivedMessages, outgoingMessages, removedIds } = state;
  const { id, text, errorMessage, messages } = action;

  switch (action.type) {
    case 'connectionChanged':
      return { ...state, isInterrupted: action.isInterrupted };
    case 'messagesReceived':
      return {
        ...state,
        receivedMessages: [...receivedMessages, ...messages],
        outgoingMessages: omitMessages(
          outgoingMessages,
          messages.map(message => message.id),
        ),
      };
    case 'messagesSuperseded':
      return { ...state, receivedMessages: omitMessages(receivedMessages, action.ids) };
    case 'messageRemoved':
      return { ...state, removedIds: [...removedIds, id] };
    case 'sendStarted':
      return {
        ...state,
        outgoingMessages: [
          { id, text, status: 'sending' },
          ...omitMessages(outgoingMessages, [id]),
        ],
      };
    case 'sendFailed':
      return {
        ...state,
        outgoingMessages: outgoingMessages.map(message =>
          message.id === id ? { ...message, status: 'failed', errorMessage } : message,
        ),
      };
    case 'sendDiscarded':
      return { ...state, outgoingMessages: omitMessages(outgoingMessages, [id]) };
    default:
      throw new Error(`Unknown chat action ${action.type}`);
  }
}

/** Every message once, newest first, with the unconfirmed ones of `senderId` before the rest. */
export function listMessages(
  { receivedMessages, outgoingMessages, removedIds },
  { history, senderId },
) {
  const sentById = new Map(
    [...receivedMessages, ...history].map(message => [message.id, { ...message, status: 'sent' }]),
  );
  const sentMessages = omitMessages([...sentById.values()], removedIds).sort(
    (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
  );
  const unconfirmedMessages = outgoingMessages
    .filter(message => !sentById.has(message.id))
    .map(message => ({ ...message, senderId }));
  return [...unconfirmedMessages, ...sentMessages];
}
