import { max, min, range, rollups, sum } from 'd3-array';
import { clamp } from 'es-toolkit';
import { computeClimbingSlowdown } from './climbingConversion.js';
import { MAX_PACE_KMH, MIN_PACE_KMH } from './ridePlan.js';

const COUNT_STEP = 5;
const COUNT_SIGNIFICANT_DIGITS = 2;

/**
 * Scales a sample of one in `weight` nearby riders to a histogram of their speeds on the ride, and
 * an estimate of those inside its band. Both follow from the rounded count of each public range.
 * @param {{paceRanges: {minKmh: number, maxKmh: number}[], weight: number}} sample
 * @param {object} ride A result of `coarsenRide`.
 */
export function summarizeAudience(sample, ride) {
  const groups = groupByPaceRange(sample, ride);
  if (sample.paceRanges.length < COUNT_STEP || groups.length === 0) {
    return { bins: [], matchCount: null };
  }
  const firstBinKmh = Math.floor(min(groups, group => group.minKmh));
  const endKmh = max(groups, group => group.maxKmh);
  const matchCount = roundCount(countRidersBetween(groups, ride.paceMinKmh, ride.paceMaxKmh));
  return {
    bins: range(Math.max(MIN_PACE_KMH, firstBinKmh), Math.min(MAX_PACE_KMH, endKmh)).map(
      minKmh => ({
        minKmh,
        maxKmh: minKmh + 1,
        riderCount: Math.round(countRidersBetween(groups, minKmh, minKmh + 1)),
      }),
    ),
    matchCount: matchCount === 0 ? null : matchCount,
  };
}

/** Each public range as speeds on the ride, with its rounded `riderCount`. */
function groupByPaceRange({ paceRanges, weight }, ride) {
  const slowdown = computeClimbingSlowdown(ride);
  const buildGroup = equalRanges => ({
    minKmh: equalRanges[0].minKmh / slowdown,
    maxKmh: equalRanges[0].maxKmh / slowdown,
    riderCount: roundCount(equalRanges.length * weight),
  });
  return rollups(paceRanges, buildGroup, paceRange => paceRange.minKmh)
    .map(([, group]) => group)
    .filter(group => group.riderCount > 0);
}

/** Assumes that the speeds of a group's riders are uniformly distributed over its range. */
function countRidersBetween(groups, minKmh, maxKmh) {
  return sum(groups, group => {
    const clampSpeed = speedKmh => clamp(speedKmh, group.minKmh, group.maxKmh);
    const share = (clampSpeed(maxKmh) - clampSpeed(minKmh)) / (group.maxKmh - group.minKmh);
    return share * group.riderCount;
  });
}

function roundCount(count) {
  const steppedCount = Math.round(count / COUNT_STEP) * COUNT_STEP;
  return Number(steppedCount.toPrecision(COUNT_SIGNIFICANT_DIGITS));
}
