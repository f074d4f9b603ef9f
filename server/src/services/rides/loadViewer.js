import { createRideAssessor } from '../../domain/rideVerdict.js';
import { getHomeCenter } from '../../geodata/regions.js';
import { findMatchingInputs } from '../../repositories/forecastInputRepository.js';
import { listOwnRides } from '../../repositories/myRideRepository.js';

/**
 * @typedef {object} Viewer The rider to whom rides are shown.
 * @property {object} user
 * @property {{lat: number, lon: number, kind: string}} origin Where distances are measured from.
 * @property {?object} fitness The inputs of the score.
 * @property {object[]} activities The inputs of the forecast.
 * @property {Function} assessRide See `createRideAssessor`.
 * @property {object[]} ownRides The rows of `listOwnRides`.
 * @property {Date} now
 */

/**
 * The `lat` and `lon` of `position`, when it has them, replace the rider's home.
 * @returns {Promise<Viewer>}
 */
export async function loadViewer(database, { user, position = {}, now }) {
  const { fitness, activities } = await findMatchingInputs(database, user.id);
  return {
    user,
    origin: getOrigin(user, position),
    fitness,
    activities,
    assessRide: createRideAssessor({ activities, now }),
    ownRides: await listOwnRides(database, { userId: user.id, now }),
    now,
  };
}

function getOrigin(user, { lat, lon }) {
  if (lat !== undefined) {
    return { lat, lon, kind: 'position' };
  }
  const regionKind = user.area === null ? 'country' : 'area';
  return { ...getHomeCenter(user), kind: user.homeTownName === null ? regionKind : 'home_town' };
}
