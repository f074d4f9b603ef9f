import { START_TIME } from '../support/clock.js';

export function getDateDaysAgo(dayCount) {
  return new Date(START_TIME - dayCount * 86_400_000);
}

/** `{activities, now}` for the pure functions. An entry defaults to a flat 50 km at 25 km/h, now. */
export function buildHistory(entries) {
  const activities = entries.map(
    ({ ageDays = 0, distanceKm = 50, avgSpeedKmh = 25, ...fields }) => ({
      startedAt: getDateDaysAgo(ageDays),
      distanceKm,
      avgSpeedKmh,
      movingTimeS: (distanceKm / avgSpeedKmh) * 3600,
      elevationGainM: 0,
      dayOfWeek: 6,
      startHour: 7,
      ...fields,
    }),
  );
  return { activities, now: START_TIME };
}
