import { describe, expect, it } from 'vitest';
import { createRideAssessor, getVerdictReason } from '../../src/domain/rideVerdict.js';
import { buildHistory } from '../activities/buildHistory.js';

// An entry is a flat 50 km at 25 km/h, ridden today.
const FOUR_ENTRIES = [{}, {}, {}, {}];

function assessRide({ band = [23, 27], ...route }, entries = FOUR_ENTRIES) {
  const [paceMinKmh, paceMaxKmh] = band;
  const paceMidKmh = (paceMinKmh + paceMaxKmh) / 2;
  const ride = { distanceKm: 50, elevationGainM: 0, paceMinKmh, paceMaxKmh, paceMidKmh, ...route };
  const assessment = createRideAssessor(buildHistory(entries))(ride);
  return { verdict: assessment.verdict, ...getVerdictReason(ride, assessment) };
}

describe('the verdict and its reason', () => {
  // 625 m of climbing in 50 km slows the rider to 20 km/h.
  it.each([
    [{ band: [22, 26] }, 'good_match', 'pace_within', 5],
    [{ band: [15, 26] }, 'good_match', 'expected_speed', 25],
    [{ band: [20, 24] }, 'easy', 'expected_speed', 25],
    [{ band: [27, 31] }, 'stretch', 'faster_than_rider', 2],
    [{ distanceKm: 78 }, 'stretch', 'over_longest_distance', 28],
    [{ distanceKm: 78, band: [20, 24] }, 'stretch', 'over_longest_distance', 28],
    [{ elevationGainM: 625, band: [18, 22] }, 'stretch', 'over_most_climbing', 625],
    [{ band: [28, 32] }, 'too_hard', 'faster_than_rider', 3],
    [{ distanceKm: 78, band: [28, 32] }, 'too_hard', 'faster_than_rider', 3],
    [{ elevationGainM: 625 }, 'too_hard', 'slowed_by_climbing', 20],
  ])('of %j are %s, %s %d', (ride, verdict, kind, value) => {
    expect(assessRide(ride)).toEqual({ verdict, kind, value });
  });

  it('do not blame a steep route for a pace that the rider could not hold on the flat', () => {
    expect(assessRide({ elevationGainM: 625, band: [28, 32] }).kind).toBe('faster_than_rider');
  });
});

describe('the comparison with recent rides', () => {
  it.each([
    [{ distanceKm: 62.5 }, 'good_match'],
    [{ distanceKm: 62.6 }, 'stretch'],
    [{ elevationGainM: 200 }, 'good_match'],
    [{ elevationGainM: 201 }, 'stretch'],
    [{ elevationGainM: null }, 'good_match'],
  ])('makes %j %s', (ride, expectedVerdict) => {
    expect(assessRide(ride).verdict).toBe(expectedVerdict);
  });

  it('needs four activities', () => {
    expect(assessRide({ distanceKm: 150 }, [{}, {}, {}]).verdict).toBe('good_match');
  });

  it('ignores an activity over 90 days before the latest', () => {
    const entries = [...FOUR_ENTRIES, { ageDays: 91, distanceKm: 200 }];

    expect(assessRide({ distanceKm: 100 }, entries).verdict).toBe('stretch');
  });

  it('does not take unknown climbing for none', () => {
    const entries = Array(4).fill({ elevationGainM: NaN });

    expect(assessRide({ elevationGainM: 500 }, entries).verdict).toBe('good_match');
  });

  it.each([
    [27, { verdict: 'good_match' }],
    [28, { verdict: 'stretch', kind: 'over_typical_distance', value: 50 }],
  ])('after %i days without an activity gives %j', (ageDays, expected) => {
    const entries = [50, 50, 50, 120].map(distanceKm => ({ ageDays, distanceKm }));

    expect(assessRide({ distanceKm: 100 }, entries)).toMatchObject(expected);
  });
});
