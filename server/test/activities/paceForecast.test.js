import { describe, expect, it } from 'vitest';
import { createPaceEstimator, getPaceStatus } from '../../src/domain/expectedPace.js';
import { forecastPace } from '../../src/domain/paceForecast.js';
import { buildHistory } from './buildHistory.js';

const FLAT_ROUTE = { distanceKm: 50, elevationGainM: 0 };

function forecastRoute(entries, route = FLAT_ROUTE) {
  return forecastPace({ ...buildHistory(entries), route });
}

function estimateRoute(entries, route = FLAT_ROUTE) {
  return createPaceEstimator(buildHistory(entries))(route);
}

describe('forecastPace', () => {
  it('is null without activities', () => {
    expect(forecastRoute([])).toBeNull();
  });

  it('charges 2 flat km for each 100 m of climbing', () => {
    // 50 km with 1,250 m counts as 75 flat km: three hours at 25 km/h.
    const forecast = forecastRoute([{}], { distanceKm: 50, elevationGainM: 1250 });

    expect(forecast.movingTimeS).toBe(10_800);
  });

  it.each([
    [45, 24.6125],
    [400, 24.225],
  ])('slows a 25 km/h rider who has rested %i days to %f km/h', (ageDays, expectedKmh) => {
    expect(forecastRoute([{ ageDays }]).speedKmh).toBeCloseTo(expectedKmh, 6);
  });

  it('agrees with a separate calculation on a mixed history with an outlier', () => {
    const entries = [
      { ageDays: 2, distanceKm: 60, avgSpeedKmh: 27, elevationGainM: 300 },
      { ageDays: 9, distanceKm: 80, avgSpeedKmh: 23, elevationGainM: 1100 },
      { ageDays: 16, distanceKm: 35, avgSpeedKmh: 29, elevationGainM: 50 },
      { ageDays: 30, distanceKm: 55, avgSpeedKmh: 14, elevationGainM: 400 },
    ];

    expect(forecastRoute(entries, { distanceKm: 70, elevationGainM: 700 })).toEqual({
      speedKmh: expect.closeTo(24.374326, 5),
      lowerSpeedKmh: expect.closeTo(20.663812, 5),
      upperSpeedKmh: expect.closeTo(28.409102, 5),
      movingTimeS: 10_339,
    });
  });

  it('reads only the latest 200 activities', () => {
    const entries = [{ ageDays: 1, avgSpeedKmh: 30 }, ...Array(200).fill({})];

    expect(forecastRoute(entries).speedKmh).toBeCloseTo(25, 9);
  });

  it("assumes the rider's usual climbing when the route's is unknown", () => {
    const forecast = forecastRoute([{ elevationGainM: 1000, avgSpeedKmh: 20 }], {
      distanceKm: 50,
      elevationGainM: null,
    });

    expect(forecast.speedKmh).toBeCloseTo(20, 9);
  });
});

describe('createPaceEstimator', () => {
  it('eases the forecast by 0.95 after a break', () => {
    // 25 * 0.969 * 0.95 = 23.01
    expect(estimateRoute([{ ageDays: 150 }])).toMatchObject({ speedKmh: 23, isEased: true });
  });

  it.each([
    [3, 0, true],
    [4, 0, false],
    [4, null, true],
  ])(
    'with %i activities and climbing %s sets isRoughEstimate to %s',
    (count, elevationGainM, expected) => {
      const estimate = estimateRoute(Array(count).fill({}), { distanceKm: 50, elevationGainM });

      expect(estimate.isRoughEstimate).toBe(expected);
    },
  );
});

describe('getPaceStatus', () => {
  it.each([
    [26.1, 'above_band'],
    [26, 'in_band'],
    [22, 'in_band'],
    [21.9, 'below_band'],
    [19.8, 'below_band'],
    [19.7, 'far_below_band'],
  ])('rates %f km/h on a band of 22 to 26 as %s', (speedKmh, expectedStatus) => {
    expect(getPaceStatus(speedKmh, { paceMinKmh: 22, paceMaxKmh: 26 })).toBe(expectedStatus);
  });
});
