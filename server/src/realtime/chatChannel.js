import { on } from 'node:events';
import { attempt } from 'es-toolkit';
import { HttpError } from '../HttpError.js';
import { filterReaderSessionIds, findMessage } from '../repositories/chatMessageRepository.js';
import { messageTextSchema, sendFrameSchema } from '../schemas/chatSchemas.js';
import { hasVisibleCharacter } from '../schemas/commonSchemas.js';
import { sendMessage } from '../services/chat/sendMessage.js';
import { broadcastFrame, sendFrame } from './connections.js';
import { describeRefusal } from './describeRefusal.js';

const FRAME_RATE_LIMIT = { name: 'chatFrame', maxCount: 120, windowS: 60 };
const MAX_QUEUED_FRAME_COUNT = 16;

export function getChatTopic(rideId) {
  return `chat:${rideId}`;
}

/** Returns undefined unless `data` is a `send` frame. */
function parseSendFrame(data) {
  const [, json] = attempt(() => JSON.parse(data));
  return sendFrameSchema.safeParse(json).data;
}

async function handleSendFrame({ database, rateLimiter }, connection, frame) {
  const { rideId, userId } = connection;
  await rateLimiter.enforceLimit(FRAME_RATE_LIMIT, userId);
  if (frame?.rideId !== rideId) {
    throw new HttpError(400, 'MALFORMED_REQUEST');
  }
  const { data: text } = messageTextSchema.safeParse(frame.text);
  if (!text || !hasVisibleCharacter(text)) {
    throw new HttpError(422, 'INVALID_MESSAGE_TEXT');
  }

  const { original } = await database.runTransaction(transaction =>
    sendMessage(transaction, { id: frame.id, rideId, senderId: userId, text, now: new Date() }),
  );
  if (original) {
    sendFrame(connection, { type: 'duplicate', ...original });
  }
}

/** Handles a connection's frames one at a time, so a rider's messages keep their order. */
export async function receiveChatFrames(dependencies, connection) {
  const frames = on(connection.socket, 'message', {
    close: ['close'],
    highWaterMark: MAX_QUEUED_FRAME_COUNT,
  });
  for await (const [data] of frames) {
    // A client can still send frames after the server has started to close its socket.
    if (connection.isClosedByServer) {
      continue;
    }
    const frame = parseSendFrame(data);
    try {
      await handleSendFrame(dependencies, connection, frame);
    } catch (error) {
      const { code, message } = describeRefusal(error, {
        ...dependencies,
        language: connection.language,
      });
      sendFrame(connection, { type: 'error', id: frame?.id, code, message });
    }
  }
}

/** Access is checked for each message, so it never depends on a socket having been closed. */
export async function deliverMessage(database, connections, { messageId }) {
  const sessionIds = connections.map(connection => connection.sessionId);
  const [message, readerSessionIds] = await Promise.all([
    findMessage(database, messageId),
    filterReaderSessionIds(database, { messageId, sessionIds }),
  ]);
  if (!message) {
    return;
  }
  const readers = connections.filter(({ sessionId }) => readerSessionIds.includes(sessionId));
  broadcastFrame(readers, { type: 'message', ...message });
}
