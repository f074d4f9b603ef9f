import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { computeDistanceM, limitPointCount, simplifyLine } from '../../src/domain/geometry.js';

it('measures a quarter of a meridian as 10,007.557 km', () => {
  expect(computeDistanceM({ lat: 0, lon: 139 }, { lat: 90, lon: 139 })).toBeCloseTo(10_007_557, 0);
});

it.each([
  [10, 3],
  [12, 2],
])('simplifies a bend of 11 m with a tolerance of %i m to %i points', (toleranceM, pointCount) => {
  const points = [
    { lat: 35, lon: 139 },
    { lat: 35.0001, lon: 139.01 },
    { lat: 35, lon: 139.02 },
  ];

  expect(simplifyLine(points, toleranceM)).toHaveLength(pointCount);
});

it('limits a thousand laps of a circuit and keeps both ends', () => {
  const points = range(60_000).map(index => ({
    lat: 35 + Math.sin(index / 10) / 1000,
    lon: 139 + Math.cos(index / 10) / 1000,
  }));

  const limitedPoints = limitPointCount(points, 1500);

  expect(limitedPoints.length).toBeLessThanOrEqual(1500);
  expect([limitedPoints[0], limitedPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
});
