import { round, sortBy } from 'es-toolkit';
import { findClimbs } from './routeClimbs.js';
import { decodeRiddenLines, locateAlongLines } from './routeLine.js';
import { createTimeShareEstimator } from './routeTerrain.js';

/**
 * A stop as a ride stores it, so that a timeline needs no route.
 * @typedef {object} LocatedStop
 * @property {'regroup'|'food'|'sight'} kind
 * @property {string} name
 * @property {number} distanceKm Along the route.
 * @property {number} durationMinutes
 * @property {number} lat
 * @property {number} lon
 * @property {number} timeShare The share of the moving time, from 0 to 1, that precedes the stop.
 */

export const STOP_KINDS = ['regroup', 'food', 'sight'];

// On a climb of this gain, the times of evenly matched riders differ by a median of 13%.
const MIN_REGROUP_GAIN_M = 100;

/** @returns {LocatedStop[]} In riding order. */
export function locateStops(stops, { route, terrain }) {
  const lines = decodeRiddenLines(route);
  const estimateTimeShare = createTimeShareEstimator(terrain);
  return sortBy(stops, ['distanceKm']).map(stop => ({
    ...stop,
    ...locateAlongLines(lines, stop.distanceKm / route.distanceKm),
    timeShare: estimateTimeShare(stop.distanceKm),
  }));
}

/** A regroup, without a name, at the top of each big climb; then a sight at each highlight. */
export function suggestStops({ route, terrain, highlights }) {
  const regroups = findClimbs(terrain)
    .filter(climb => climb.gainM >= MIN_REGROUP_GAIN_M)
    .map(climb => ({ kind: 'regroup', name: null, distanceKm: climb.startKm + climb.lengthKm }));
  const sights = highlights.map(({ name, distanceKm }) => ({ kind: 'sight', name, distanceKm }));
  return [...regroups, ...sortBy(sights, ['distanceKm'])].map(stop => ({
    ...stop,
    distanceKm: Math.min(round(stop.distanceKm, 1), route.distanceKm),
  }));
}
