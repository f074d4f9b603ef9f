import { addPaceRating, getPaceRatingRefusalCode } from '../../domain/paceRatings.js';
import { HttpError } from '../../HttpError.js';
import {
  deletePaceRatingTotals,
  findPaceRatingTotals,
  upsertPaceRatingTotals,
} from '../../repositories/organiserRepository.js';
import { lockProfile } from '../../repositories/profileRepository.js';
import {
  clearRideAnswers,
  listRideAnswers,
  markPaceRated,
  updateAbsence,
} from '../../repositories/rideResultRepository.js';
import { loadFinishedRide } from './finishedRides.js';

export async function updateAttendance(transaction, { rideId, userId, isAbsent, now }) {
  await loadFinishedRide(transaction, { rideId, userId, now });
  await updateAbsence(transaction, { rideId, userId, isAbsent });
}

/** Adds `rating` to the organiser's totals. It is stored nowhere else, so it cannot be changed. */
export async function ratePace(transaction, { rideId, userId, rating, now }) {
  const ride = await loadFinishedRide(transaction, { rideId, userId, now });
  // Serialises all ratings of one organiser, so a rider's second one sees the first.
  const { id: organiserId, deletedAt } = await lockProfile(transaction, ride.organiserId);
  const [answers] = await listRideAnswers(transaction, { userId, rides: [ride] });
  const refusalCode = getPaceRatingRefusalCode({ ride, userId, answers });
  if (refusalCode) {
    throw new HttpError(409, refusalCode);
  }

  await markPaceRated(transaction, { rideId, userId });
  if (!deletedAt) {
    const totals = await findPaceRatingTotals(transaction, organiserId);
    await upsertPaceRatingTotals(transaction, { organiserId, ...addPaceRating(totals, rating) });
  }
}

/** Erases a closing account's answers, and its totals as an organiser. */
export async function eraseRideAnswers(transaction, userId) {
  await clearRideAnswers(transaction, userId);
  await deletePaceRatingTotals(transaction, userId);
}
