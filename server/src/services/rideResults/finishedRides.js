import { getAttendance, getResultRefusalCode } from '../../domain/rideDay.js';
import { subtractDays } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';
import { listRideAnswers } from '../../repositories/rideResultRepository.js';
import { presentRides } from '../rides/presentRide.js';
import { loadVisibleRide } from '../rides/rideAccess.js';

const RESULT_ON_HOME_DAYS = 1;

/** Resolves to the ride, and throws unless it has finished with the rider joined. */
export async function loadFinishedRide(database, { rideId, userId, now }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const refusalCode = getResultRefusalCode(ride, now);
  if (refusalCode) {
    throw new HttpError(409, refusalCode);
  }
  return ride;
}

/** For Home: the viewer's latest unanswered ride, or else one that they have just ridden. */
export async function findRecentFinishedRide(database, viewer) {
  const { user, ownRides, now } = viewer;
  const rides = ownRides.filter(ride => getResultRefusalCode(ride, now) === null);
  if (rides.length === 0) {
    return null;
  }

  const rows = await listRideAnswers(database, { userId: user.id, rides });
  const minEndAt = subtractDays(now, RESULT_ON_HOME_DAYS);
  const answers =
    rows.find(row => getAttendance(row) === 'unanswered') ??
    rows.find(row => getAttendance(row) === 'rode' && row.endAt > minEndAt);
  if (!answers) {
    return null;
  }
  const [ride] = await presentRides(database, [answers], viewer);
  return { ride, attendance: getAttendance(answers) };
}
