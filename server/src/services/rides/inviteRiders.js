import { difference, uniq } from 'es-toolkit';
import { hasDeclined, isJoinedState } from '../../domain/rideRoles.js';
import { MAX_INVITATION_COUNT } from '../../domain/rideStatus.js';
import { HttpError } from '../../HttpError.js';
import {
  insertInvitations,
  listParticipantStates,
} from '../../repositories/rideParticipantRepository.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { lockManagedRide } from './rideAccess.js';
import { notifyRiders, RIDE_INVITATION } from './rideNotifications.js';

/** An invitee counts toward the limit once, and even after declining. */
export function countRemainingInvitations(participants) {
  return MAX_INVITATION_COUNT - participants.filter(({ invitedAt }) => invitedAt).length;
}

/** A rider is invited once, and once more after declining. */
export function isInvitable(participant) {
  const { state, invitedAt, removedAt, isReinvited } = participant;
  return hasDeclined(participant)
    ? !isReinvited
    : !(isJoinedState(state) || invitedAt || removedAt);
}

export function listUninvitableIds(participants) {
  return participants.filter(participant => !isInvitable(participant)).map(({ userId }) => userId);
}

export function listDeclinedIds(participants) {
  return participants.filter(hasDeclined).map(({ userId }) => userId);
}

/** Invites all of `inviteeIds` or none. A rider who has joined or cannot be invited again is skipped. */
export async function inviteRiders(transaction, { rideId, userId, inviteeIds, now }) {
  const ride = await lockManagedRide(transaction, { rideId, userId, now });
  const participants = await listParticipantStates(transaction, rideId);
  if (participants.some(row => row.removedAt && inviteeIds.includes(row.userId))) {
    throw new HttpError(422, 'INVITEE_UNAVAILABLE', { field: 'inviteeIds' });
  }
  const userIds = difference(uniq(inviteeIds), listUninvitableIds(participants));
  const newInviteeIds = difference(userIds, listDeclinedIds(participants));
  if (newInviteeIds.length > countRemainingInvitations(participants)) {
    throw new HttpError(422, 'TOO_MANY_INVITATIONS', {
      field: 'inviteeIds',
      values: { maxCount: MAX_INVITATION_COUNT },
    });
  }
  await assertWithinQuota(transaction, QUOTAS.invitations, {
    userId,
    addedCount: userIds.length,
    now,
  });
  const invitedCount = await insertInvitations(transaction, { ride, userIds, now });
  if (invitedCount < userIds.length) {
    throw new HttpError(422, 'INVITEE_UNAVAILABLE', { field: 'inviteeIds' });
  }
  await notifyRiders(transaction, { ride, userIds, kind: RIDE_INVITATION, now });
}
