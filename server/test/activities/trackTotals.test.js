import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { computeActivityTotals, computeRouteTotals } from '../../src/domain/trackTotals.js';

const START_TIME_MS = Date.UTC(2026, 4, 2, 22);

/** A point `stepCount` steps north of 35° N. A step is 0.001° of latitude, or 111.195 m. */
function createPoint(stepCount, timeS, elevationM) {
  return { lat: 35 + stepCount / 1000, lon: 139, timeMs: START_TIME_MS + timeS * 1000, elevationM };
}

/** Takes `[stepCount, timeS]` for each point. */
function createSegment(...entries) {
  return entries.map(entry => createPoint(...entry));
}

function createClimb(elevationsM) {
  return elevationsM.map((elevationM, index) => createPoint(index, index * 20, elevationM));
}

describe('computeActivityTotals', () => {
  it('counts the distance of a step under 3 km/h, but not its time', () => {
    const totals = computeActivityTotals([createSegment([0, 0], [1, 133], [2, 267])]);

    expect(totals).toMatchObject({ distanceKm: 0.222, movingTimeS: 133 });
  });

  it.each([
    ['a segment boundary', [createSegment([0, 0], [1, 20]), createSegment([2, 40], [3, 60])]],
    ['a gap', [createSegment([0, 0], [1, 20], [30, 1000], [31, 1020])]],
    ['a jump', [createSegment([0, 0], [1, 20], [30, 40], [31, 60])]],
  ])('counts nothing across %s', (_name, segments) => {
    expect(computeActivityTotals(segments)).toMatchObject({ distanceKm: 0.222, movingTimeS: 40 });
  });

  it('does not take the intervals of a sparse file for gaps', () => {
    const totals = computeActivityTotals([createSegment([0, 0], [100, 1800], [200, 3600])]);

    expect(totals).toMatchObject({ distanceKm: 22.239, movingTimeS: 3600 });
  });

  it('adds distance but no time for equal and backward timestamps', () => {
    const totals = computeActivityTotals([createSegment([0, 0], [1, 20], [2, 20], [3, 15])]);

    expect(totals).toMatchObject({ distanceKm: 0.334, movingTimeS: 20 });
  });

  it('counts a segment that repeats the ride so far from its first new step', () => {
    const segments = [createSegment([0, 0], [1, 20]), createSegment([0, 0], [1, 20], [2, 40])];

    expect(computeActivityTotals(segments)).toMatchObject({ distanceKm: 0.222, movingTimeS: 40 });
  });

  it.each([
    { lat: 0, lon: 0 },
    { lat: 91 },
    { lon: null },
    { timeMs: null },
    { timeMs: Date.UTC(1989, 11, 31) },
  ])('drops a point with %o', fields => {
    const points = [createPoint(0, 0), { ...createPoint(-1, 10), ...fields }, createPoint(1, 20)];

    expect(computeActivityTotals([points])).toMatchObject({ distanceKm: 0.111, movingTimeS: 20 });
  });

  it.each([
    ['accumulates small rises from the last accepted elevation', [100, 101, 102, 103, 104], 3],
    ['ignores noise of 2 m', [2.4, 4.4, 2.4, 4.4], 0],
    ['measures a climb from the bottom of a descent', [100, 90, 95], 5],
    ['skips a missing elevation', [100, null, 105], 5],
  ])('%s', (_name, elevationsM, expectedGainM) => {
    expect(computeActivityTotals([createClimb(elevationsM)]).elevationGainM).toBe(expectedGainM);
  });

  it('does not count a lift between segments as climbing', () => {
    const segments = [
      createSegment([0, 0, 100], [1, 20, 100]),
      createSegment([9, 600, 900], [10, 620, 900]),
    ];

    expect(computeActivityTotals(segments).elevationGainM).toBe(0);
  });
});

describe('computeRouteTotals', () => {
  it('measures a route across the antimeridian the short way', () => {
    const totals = computeRouteTotals([
      { lat: 0, lon: 179.5 },
      { lat: 0, lon: -179.5 },
    ]);

    expect(totals.distanceKm).toBe(111.195);
  });

  it('reports unknown climbing as null', () => {
    const totals = computeRouteTotals(createClimb([null, null]));

    expect(totals).toMatchObject({ elevationGainM: null, elevationProfile: null });
  });

  it('spaces the elevation profile by distance, not by point', () => {
    const totals = computeRouteTotals([
      createPoint(0, 0, 0),
      createPoint(9, 0, 9),
      createPoint(99, 0, 99),
    ]);

    expect(totals.elevationProfile).toEqual(range(100));
  });
});
