import { extent, range } from 'd3-array';
import { clamp, countBy } from 'es-toolkit';
import { getPaceStatus } from './expectedPace.js';
import { MIN_MATCH_SCORE } from './fitBounds.js';
import { FLAT_KM_PER_CLIMBED_M } from './paceForecast.js';

export const MIN_PACE_KMH = 5;
export const MAX_PACE_KMH = 60;

const BAND_HALF_WIDTH_KMH = 2;
const BEGINNER_FLAT_SPEED_KMH = 22;
const MIN_HISTOGRAM_RIDER_COUNT = 5;
const MIN_REPORTED_MATCH_COUNT = 3;
const POSITION_STEP_DEGREES = 0.25;
const DISTANCE_STEP_KM = 20;

/** A band around the organiser's forecast or, without one, around an easy pace for the route. */
export function suggestPaceBand(expectedPace, route) {
  const speedKmh =
    expectedPace?.speedKmh ?? BEGINNER_FLAT_SPEED_KMH / computeClimbingSlowdown(route);
  const midKmh = clamp(
    Math.round(speedKmh),
    MIN_PACE_KMH + BAND_HALF_WIDTH_KMH,
    MAX_PACE_KMH - BAND_HALF_WIDTH_KMH,
  );
  return { paceMinKmh: midKmh - BAND_HALF_WIDTH_KMH, paceMaxKmh: midKmh + BAND_HALF_WIDTH_KMH };
}

/**
 * Rounds what selects riders for an unpublished ride. An organiser who could vary it finely would
 * learn a rider's home and fitness from where that rider enters and leaves the results.
 */
export function coarsenRide(ride) {
  const roundPosition = degrees =>
    Math.round(degrees / POSITION_STEP_DEGREES) * POSITION_STEP_DEGREES;
  const distanceKm = Math.max(1, Math.round(ride.distanceKm / DISTANCE_STEP_KM)) * DISTANCE_STEP_KM;
  return {
    ...ride,
    meetLat: roundPosition(ride.meetLat),
    meetLon: roundPosition(ride.meetLon),
    paceMidKmh: Math.round(ride.paceMidKmh),
    distanceKm,
    elevationGainM: ride.elevationGainM && (ride.elevationGainM * distanceKm) / ride.distanceKm,
  };
}

/**
 * Scales a sample of nearby riders to a histogram of their speeds and a count of those who match.
 * @param {{speedKmh: number, fitScore: number, weight: number}[]} riders
 */
export function summariseAudience(riders, ride) {
  if (riders.length < MIN_HISTOGRAM_RIDER_COUNT) {
    return { bins: [], matchCount: null };
  }
  const [{ weight }] = riders;
  const getBinKmh = rider => Math.floor(clamp(rider.speedKmh, MIN_PACE_KMH, MAX_PACE_KMH));
  const countsByBinKmh = countBy(riders, getBinKmh);
  const [firstBinKmh, lastBinKmh] = extent(riders, getBinKmh);
  const matches = riders.filter(
    ({ fitScore, speedKmh }) =>
      fitScore >= MIN_MATCH_SCORE && getPaceStatus(speedKmh, ride) === 'in_band',
  );
  return {
    bins: range(firstBinKmh, lastBinKmh + 1).map(minKmh => ({
      minKmh,
      maxKmh: minKmh + 1,
      riderCount: (countsByBinKmh[minKmh] ?? 0) * weight,
    })),
    matchCount: matches.length * weight < MIN_REPORTED_MATCH_COUNT ? null : matches.length * weight,
  };
}

/** How the ride suits a rider, judged by the middle of their public pace range alone. */
export function getPublicPaceStatus(paceRange, ride) {
  if (!paceRange) {
    return null;
  }
  const flatSpeedKmh = (paceRange.minKmh + paceRange.maxKmh) / 2;
  return getPaceStatus(flatSpeedKmh / computeClimbingSlowdown(ride), ride);
}

/** A speed on the flat divided by the speed on this route. Unknown climbing counts as none. */
export function computeClimbingSlowdown({ distanceKm, elevationGainM }) {
  return 1 + (FLAT_KM_PER_CLIMBED_M * (elevationGainM ?? 0)) / distanceKm;
}
