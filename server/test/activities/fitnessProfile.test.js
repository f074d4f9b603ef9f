import { describe, expect, it } from 'vitest';
import { computeFitnessProfile, computeNextChangeAt } from '../../src/domain/fitnessProfile.js';
import { buildHistory, getDateDaysAgo } from './buildHistory.js';

function computeProfile(...entries) {
  return computeFitnessProfile(buildHistory(entries));
}

describe('computeFitnessProfile', () => {
  it('is null without activities', () => {
    expect(computeProfile()).toBeNull();
  });

  it('interpolates the 75th percentile of speed', () => {
    // Rank 0.75 * 3 = 2.25: a quarter of the way from 24 to 30.
    const profile = computeProfile(...[30, 20, 24, 22].map(avgSpeedKmh => ({ avgSpeedKmh })));

    expect(profile.ftpProxySpeedKmh).toBe(25.5);
  });

  it('takes medians as the typical distance and climbing', () => {
    const profile = computeProfile(
      { distanceKm: 20, elevationGainM: 900 },
      { distanceKm: 40, elevationGainM: 100 },
      { distanceKm: 200, elevationGainM: 300 },
    );

    expect(profile).toMatchObject({ typicalDistanceKm: 40, typicalElevationM: 300 });
  });

  it('ignores activities older than 90 days', () => {
    const profile = computeProfile({ avgSpeedKmh: 20 }, { ageDays: 91, avgSpeedKmh: 35 });

    expect(profile.ftpProxySpeedKmh).toBe(20);
  });

  it.each([
    [27.9, 20],
    [28.1, 17],
  ])('gives a 20 km/h rider, %f days after their last ride, %i km/h', (ageDays, expectedKmh) => {
    expect(computeProfile({ ageDays, avgSpeedKmh: 20 }).ftpProxySpeedKmh).toBe(expectedKmh);
  });

  it('after a five-month break uses the 90 days before it, with the 0.85 factor once', () => {
    const profile = computeProfile(
      { ageDays: 150, avgSpeedKmh: 24 },
      { ageDays: 230, avgSpeedKmh: 32 },
      { ageDays: 250, avgSpeedKmh: 40 },
    );

    // The 75th percentile of 24 and 32 is 30.
    expect(profile.ftpProxySpeedKmh).toBe(25.5);
  });

  it('prefers the weekdays with at least 10% of the moving time', () => {
    const profile = computeProfile(
      { dayOfWeek: 6, movingTimeS: 8100 },
      { dayOfWeek: 0, movingTimeS: 1000 },
      { dayOfWeek: 3, movingTimeS: 900 },
    );

    expect(profile.preferredDays).toEqual([0, 6]);
  });

  it('prefers the most frequent start hour', () => {
    const profile = computeProfile(...[18, 6, 17, 6].map(startHour => ({ startHour })));

    expect(profile.preferredStartHour).toBe(6);
  });
});

describe('computeNextChangeAt', () => {
  it.each([
    [[10], 18],
    [[10, 85], 5],
    [[40], 50],
  ])('for activities aged %j days is %i days from now', (agesDays, dayCount) => {
    const history = buildHistory(agesDays.map(ageDays => ({ ageDays })));

    expect(computeNextChangeAt(history)).toEqual(getDateDaysAgo(-dayCount));
  });

  it('is null once every activity is over 90 days old', () => {
    expect(computeNextChangeAt(buildHistory([{ ageDays: 90 }]))).toBeNull();
  });
});
