import { buildPage } from '../../domain/page.js';
import { HttpError } from '../../HttpError.js';
import { refreshLeaderboardTotals } from '../../repositories/leaderboardTotalsRepository.js';
import {
  listSuspendedProfiles,
  updateSuspension,
} from '../../repositories/moderationRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import { revokeRiderSessions } from '../auth/sessions.js';
import { withdrawFromFutureRides } from '../rides/withdrawFromFutureRides.js';
import { notifyOfDecision } from './notifyOfDecision.js';

/** `rider` is a locked profile. Their pending battles must be withdrawn before that lock is taken. */
export async function suspendRider(transaction, { rider, now }) {
  if (rider.role === 'curator') {
    throw new HttpError(409, 'CANNOT_SUSPEND_CURATOR');
  }
  const { id: userId } = rider;
  // Precedes the suspension, because a suspended account receives no notifications.
  await notifyOfDecision(transaction, { userId, kindName: 'account_suspended', now });
  await updateSuspension(transaction, { userId, suspendedAt: rider.suspendedAt ?? now });
  await revokeRiderSessions(transaction, userId);
  await withdrawFromFutureRides(transaction, { userId, now });
  await refreshLeaderboardTotals(transaction, { userId });
}

export async function liftSuspension(transaction, { userId, now }) {
  const rider = await lockProfile(transaction, userId);
  if (!rider?.suspendedAt) {
    throw new HttpError(409, 'NOT_SUSPENDED');
  }
  await updateSuspension(transaction, { userId, suspendedAt: null });
  await refreshLeaderboardTotals(transaction, { userId });
  await notifyOfDecision(transaction, { userId, kindName: 'suspension_lifted', now });
}

export async function listSuspensions(database, { cursor, limit }) {
  const rows = await listSuspendedProfiles(database, { cursor, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursor: row => ({ timestamp: row.suspendedAt, id: row.userId }),
  });
}
