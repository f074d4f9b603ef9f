import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeRiderRanges, listRideRanges, listScoreRanges } from '../../src/domain/fitBounds.js';
import { computeExpectedScore } from './bruteForce.js';

const drawInteger = (min, max) => fc.noBias(fc.integer({ min, max }));

// Small whole numbers, so that one penalty is often 0 and the other alone decides the score.
const pairArbitrary = fc
  .tuple(drawInteger(10, 40), drawInteger(10, 40), drawInteger(20, 60), drawInteger(20, 60))
  .map(([ftpProxySpeedKmh, paceMidKmh, typicalDistanceKm, distanceKm]) => {
    const fitness = { ftpProxySpeedKmh, typicalDistanceKm, preferredDays: [6] };
    const band = { paceMidKmh, paceMinKmh: paceMidKmh - 2, paceMaxKmh: paceMidKmh + 2 };
    const ride = { ...band, distanceKm, dayOfWeek: 6 };
    return { fitness, ride, score: computeExpectedScore(fitness, ride) };
  });

function isInsideRanges(ranges, speedKmh, distanceKm) {
  return (
    speedKmh >= ranges.minSpeedKmh &&
    speedKmh <= ranges.maxSpeedKmh &&
    distanceKm >= ranges.minDistanceKm &&
    distanceKm <= ranges.maxDistanceKm
  );
}

describe('the ranges for a minimum score', () => {
  const pairs = fc.sample(pairArbitrary, { seed: 20270114, numRuns: 10_000 });

  it('exclude no ride that has exactly that score', () => {
    const excludedPair = pairs.find(
      ({ fitness, ride, score }) =>
        !listRideRanges(fitness, score).some(ranges =>
          isInsideRanges(ranges, ride.paceMidKmh, ride.distanceKm),
        ),
    );

    expect(excludedPair).toBeUndefined();
  });

  it('exclude no rider who has exactly that score', () => {
    const excludedPair = pairs.find(
      ({ fitness: { ftpProxySpeedKmh, typicalDistanceKm }, ride, score }) =>
        !isInsideRanges(computeRiderRanges(ride, score), ftpProxySpeedKmh, typicalDistanceKm),
    );

    expect(excludedPair).toBeUndefined();
  });

  it('allow, for 99, the 1.5 points that 2.5% of pace or 6% of distance cost', () => {
    expect(computeRiderRanges({ paceMidKmh: 20, distanceKm: 50 }, 99)).toEqual({
      minSpeedKmh: expect.closeTo(19.5),
      maxSpeedKmh: expect.closeTo(20.5),
      minDistanceKm: expect.closeTo(47),
      maxDistanceKm: expect.closeTo(53),
    });
  });
});

describe('listScoreRanges', () => {
  it('covers each score of the requested range once, from the highest', () => {
    expect(listScoreRanges({ minScore: 80, maxScore: 95 })).toEqual([
      { minScore: 93, maxScore: 95 },
      { minScore: 86, maxScore: 92 },
      { minScore: 80, maxScore: 85 },
    ]);
  });

  it('is empty when maxScore is under minScore', () => {
    expect(listScoreRanges({ minScore: 60, maxScore: 59 })).toEqual([]);
  });
});
