import { HttpError } from '../HttpError.js';
import { authenticateSession } from '../services/auth/sessions.js';

/** Checks a request's session, role and rate limit. It runs before the body is read. */
export function createAccessGuard(operation, { database, rateLimiter }) {
  return async function guardAccess(request, _response, next) {
    if (operation.access !== 'public') {
      const { user, sessionId } = await authenticateSession(database, {
        authorization: request.get('Authorization'),
        now: new Date(),
      });
      request.user = user;
      request.sessionId = sessionId;
    }
    if (operation.access === 'curator' && request.user.role !== 'curator') {
      throw new HttpError(403, 'CURATOR_ONLY');
    }
    await rateLimiter.enforceLimit(operation.rateLimit, request.user?.id ?? String(request.ip));
    next();
  };
}
