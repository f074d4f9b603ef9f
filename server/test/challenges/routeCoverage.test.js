import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { decodePolyline } from '../../src/domain/geometry.js';
import {
  buildCoverageLine,
  computeRouteCoverage,
  indexRoute,
  resampleRoute,
} from '../../src/domain/routeCoverage.js';

const METRES_PER_DEGREE = 111_195.08;

function locatePoint(northM, eastM = 0) {
  const lat = 35 + northM / METRES_PER_DEGREE;
  return { lat, lon: 139 + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) };
}

function buildNorthboundLine(fromM, toM, eastM = 0) {
  return [locatePoint(fromM, eastM), locatePoint(toM, eastM)];
}

// 100 samples, at 0, 25, ... 2,475 m.
const ROUTE = indexRoute([buildNorthboundLine(0, 2480)]);

describe('resampleRoute', () => {
  it('keeps the 25 m spacing across unevenly spaced points', () => {
    const samples = resampleRoute([0, 10, 10, 12, 60, 110].map(northM => locatePoint(northM)));

    const offsetsM = samples.map(({ lat }) => Math.round((lat - 35) * METRES_PER_DEGREE));
    expect(offsetsM).toEqual([0, 25, 50, 75, 100]);
  });
});

describe('computeRouteCoverage', () => {
  it.each([
    { endM: 2160, expectedPercent: 89 },
    { endM: 2185, expectedPercent: 90 },
  ])('gives $expectedPercent% to a track that ends at $endM m', ({ endM, expectedPercent }) => {
    const { percent } = computeRouteCoverage(ROUTE, [buildNorthboundLine(0, endM)]);

    expect(percent).toBe(expectedPercent);
  });

  it.each([
    { offsetM: 49, expectedPercent: 100 },
    { offsetM: 51, expectedPercent: 0 },
  ])(
    'gives $expectedPercent% to a parallel track $offsetM m away',
    ({ offsetM, expectedPercent }) => {
      const { percent } = computeRouteCoverage(ROUTE, [buildNorthboundLine(0, 2480, offsetM)]);

      expect(percent).toBe(expectedPercent);
    },
  );

  it.each([
    { offsetM: 49.9, expectedPercent: 100 },
    { offsetM: 50.1, expectedPercent: 0 },
  ])(
    'measures $offsetM m correctly along the whole of a 200 km route',
    ({ offsetM, expectedPercent }) => {
      const route = indexRoute([buildNorthboundLine(0, 200_000)]);
      const track = range(201).map(northKm => locatePoint(northKm * 1000, offsetM));

      expect(computeRouteCoverage(route, [track]).percent).toBe(expectedPercent);
    },
  );

  it('measures to the segments of a sparse track, not to its points', () => {
    const sparseTrack = [-500, 1200, 3000].map(northM => locatePoint(northM));

    expect(computeRouteCoverage(ROUTE, [sparseTrack]).percent).toBe(100);
  });

  it('covers nothing between two parts of a track', () => {
    const trackLines = [buildNorthboundLine(0, 435), buildNorthboundLine(2040, 2480)];

    expect(computeRouteCoverage(ROUTE, trackLines).percent).toBe(40);
  });

  it('accepts the opposite direction', () => {
    expect(computeRouteCoverage(ROUTE, [buildNorthboundLine(2480, 0)]).percent).toBe(100);
  });

  it('counts a repeated stretch once', () => {
    const laps = [0, 1185, 0, 1185].map(northM => locatePoint(northM));

    expect(computeRouteCoverage(ROUTE, [laps]).percent).toBe(50);
  });
});

describe('buildCoverageLine', () => {
  it('marks the stretch that the track missed', () => {
    const { polyline, missedRanges } = buildCoverageLine(ROUTE, [buildNorthboundLine(0, 1185)]);

    const points = decodePolyline(polyline);
    expect(missedRanges).toHaveLength(1);
    expect(points[missedRanges[0].startIndex].lat).toBeCloseTo(locatePoint(1250).lat, 4);
    expect(missedRanges[0].endIndex).toBe(points.length - 1);
  });
});
