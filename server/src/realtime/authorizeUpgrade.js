import { HttpError } from '../HttpError.js';
import { idSchema } from '../schemas/commonSchemas.js';
import { authenticateSession } from '../services/auth/sessions.js';
import { loadJoinedRide } from '../services/chat/chatAccess.js';
import { getChatTopic } from './chatChannel.js';
import { getPushTopic } from './pushChannel.js';

const CHAT_PATH_PATTERN = /^\/v1\/rides\/([^/]+)\/chat$/;
const PUSH_PATH = '/v1/push';
const UPGRADE_RATE_LIMIT = { name: 'upgrade', maxCount: 120, windowS: 60, isPerProcess: true };

/**
 * The standard WebSocket API sets no headers, and proxies log URLs. So a client sends each token
 * as a subprotocol of the form "<name>.<token>".
 */
function readProtocolToken(request, name) {
  const protocols = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
  return protocols.find(protocol => protocol.startsWith(`${name}.`))?.slice(name.length + 1) ?? '';
}

async function authorizeTopic(database, request, userId) {
  if (request.url === PUSH_PATH) {
    return { topic: getPushTopic(userId), pushToken: readProtocolToken(request, 'push') };
  }
  const { data: rideId } = idSchema.safeParse(CHAT_PATH_PATTERN.exec(request.url)?.[1]);
  if (!rideId) {
    throw new HttpError(404, 'NOT_FOUND');
  }
  await loadJoinedRide(database, { rideId, userId });
  return { topic: getChatTopic(rideId), rideId };
}

/** Resolves to the fields of a Connection other than its socket, or throws an HttpError. */
export async function authorizeUpgrade({ database, rateLimiter }, request) {
  const { user, sessionId } = await authenticateSession(database, {
    authorization:
      request.headers.authorization ?? `Bearer ${readProtocolToken(request, 'bearer')}`,
    now: new Date(),
  });
  await rateLimiter.enforceLimit(UPGRADE_RATE_LIMIT, user.id);
  const subscription = await authorizeTopic(database, request, user.id);
  return { ...subscription, userId: user.id, sessionId, language: user.language };
}
