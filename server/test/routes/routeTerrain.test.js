import { describe, expect, it } from 'vitest';
import { forecastClimbs } from '../../src/domain/routeClimbs.js';
import { connectLines } from '../../src/domain/routeGaps.js';
import { buildRouteLine } from '../../src/domain/routeLine.js';
import { buildTerrain, createTimeShareEstimator } from '../../src/domain/routeTerrain.js';
import { buildSlopedCoordinates } from '../factories/slopes.js';

function buildTerrainOfLines(lines, routeFields) {
  const line = buildRouteLine(connectLines(lines));
  return buildTerrain({ ...line, ...routeFields }, line.elevationsM);
}

function buildSlopedTerrain(...slopes) {
  return buildTerrainOfLines([buildSlopedCoordinates(slopes)]);
}

describe('forecastClimbs', () => {
  const findClimbs = terrain => forecastClimbs(terrain, null);

  it('gives the position, length, gain and gradient of a climb', () => {
    const climbs = findClimbs(buildSlopedTerrain([3, 0], [2, 5], [3, 0]));

    // Averaging over 100 m takes 0.6 m off each end of the 100 m rise.
    expect(climbs).toMatchObject([{ startKm: 3, lengthKm: 2, gainM: 99, gradientPercent: 4.9 }]);
  });

  it('finds a climb that ends with the route', () => {
    expect(findClimbs(buildSlopedTerrain([10, 6]))).toMatchObject([{ startKm: 0, lengthKm: 10 }]);
  });

  it('continues a climb across 300 m of flat road', () => {
    const climbs = findClimbs(buildSlopedTerrain([1, 6], [0.3, 0], [1, 6]));

    expect(climbs).toMatchObject([{ lengthKm: 2.3 }]);
  });

  it('splits a climb at 1 km of flat road', () => {
    const climbs = findClimbs(buildSlopedTerrain([1, 6], [1, 0], [1, 6]));

    expect(climbs.map(climb => climb.startKm)).toEqual([0, 2]);
  });

  it.each([
    ['shorter than 500 m', [0.4, 10]],
    ['with under 30 m of gain', [0.6, 4]],
    ['under 3%', [5, 2.8]],
  ])('ignores a rise %s', (_title, slope) => {
    expect(findClimbs(buildSlopedTerrain(slope))).toEqual([]);
  });

  it('finds none on an overview', () => {
    const terrain = buildTerrainOfLines([buildSlopedCoordinates([[10, 6]])], { isOverview: true });

    expect(findClimbs(terrain)).toEqual([]);
  });

  it('counts neither the distance nor the height of a gap', () => {
    const points = buildSlopedCoordinates([[10, 5]]);
    const terrain = buildTerrainOfLines([points.slice(0, 11), points.slice(90)]);

    expect(findClimbs(terrain)).toMatchObject([{ lengthKm: 2, gainM: 99 }]);
  });
});

describe('createTimeShareEstimator', () => {
  it.each([
    [6, 1.9],
    [4.5, 1.625],
    [-6, 0.62],
    [20, 3.4],
  ])('weighs a gradient of %d%% as %d flat steps', (gradientPercent, cost) => {
    const terrain = buildSlopedTerrain([10, 0], [10, gradientPercent]);

    expect(createTimeShareEstimator(terrain)(10)).toBeCloseTo(1 / (1 + cost), 2);
  });

  it('is 1 beyond the end', () => {
    expect(createTimeShareEstimator(buildSlopedTerrain([10, 3]))(11)).toBe(1);
  });

  it('follows the distance on a route stored without elevations', () => {
    const terrain = buildTerrain({ isOverview: false, distanceKm: 40 }, []);

    expect(createTimeShareEstimator(terrain)(10)).toBe(0.25);
  });
});
