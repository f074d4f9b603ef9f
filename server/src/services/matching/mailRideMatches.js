import { enqueueJob } from '../../database/jobQueue.js';
import { getJoinRefusalCode } from '../../domain/rideStatus.js';
import { MS_PER_DAY } from '../../domain/units.js';
import {
  filterSubscriberIds,
  listUnmailedRides,
  lockActiveSubscription,
  updateMailState,
} from '../../repositories/matchMailRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { sendQueuedMail } from '../notifications/sendQueuedMail.js';
import { RIDE_MATCH } from '../rides/rideNotifications.js';
import { buildMatchMail } from './buildMatchMail.js';

const MIN_MAIL_INTERVAL_MS = MS_PER_DAY;

/** Queues `mailRideMatches` for the subscribers among `userIds`. */
export async function scheduleMatchMail(transaction, { userIds, runAt }) {
  for (const userId of await filterSubscriberIds(transaction, userIds)) {
    await enqueueJob(transaction, {
      name: 'mailRideMatches',
      payload: { userId },
      runAt,
      jobKey: `mailRideMatches:${userId}`,
    });
  }
}

/**
 * Mails a subscriber the joinable rides that they were notified of since their previous mail.
 * The mail is recorded before it is sent, so that a repeated job sends no second one.
 */
export async function mailRideMatches({ configuration, database, mailer, payload, now }) {
  const recipient = await findProfile(database, payload.userId);
  if (!recipient.email || recipient.suspendedAt) {
    return;
  }
  const reservation = await database.runTransaction(transaction =>
    reserveMail(transaction, { userId: recipient.id, now }),
  );
  if (!reservation) {
    return;
  }

  const { rides, subscription } = reservation;
  const mail = buildMatchMail({
    recipient,
    rides,
    unsubscribeToken: subscription.unsubscribeToken,
    publicUrl: configuration.publicUrl,
  });
  try {
    await sendQueuedMail(mailer, mail);
  } catch (error) {
    // Reverts the reservation for the job's retry.
    await updateMailState(database, subscription);
    throw error;
  }
}

/** Resolves to the `rides` to mail and the `subscription` as it was before, or null if none is due. */
async function reserveMail(transaction, { userId, now }) {
  const subscription = await lockActiveSubscription(transaction, userId);
  if (!subscription) {
    return null;
  }
  if (subscription.nextMailAt > now) {
    await scheduleMatchMail(transaction, { userIds: [userId], runAt: subscription.nextMailAt });
    return null;
  }
  const unmailedRides = await listUnmailedRides(transaction, { ...subscription, kind: RIDE_MATCH });
  const rides = unmailedRides.filter(ride => getJoinRefusalCode(ride, now) === null);
  if (rides.length === 0) {
    return null;
  }
  await updateMailState(transaction, {
    userId,
    nextMailAt: new Date(now.getTime() + MIN_MAIL_INTERVAL_MS),
    mailedSequenceNumber: Math.max(...rides.map(ride => ride.sequenceNumber)),
  });
  return { rides, subscription };
}
