export const METRES_PER_KM = 1000;
export const KM_PER_MILE = 1.609344;
export const METRES_PER_FOOT = 0.3048;
export const MS_PER_SECOND = 1000;
export const SECONDS_PER_HOUR = 3600;
export const MS_PER_DAY = 24 * SECONDS_PER_HOUR * MS_PER_SECOND;

export function computeSpeedKmh(distanceKm, durationS) {
  return (distanceKm * SECONDS_PER_HOUR) / durationS;
}

/** Fractional days from `date` to `now`; 0 when `date` is later than `now`. */
export function computeAgeDays(date, now) {
  return Math.max(0, (now - date) / MS_PER_DAY);
}

export function subtractDays(date, dayCount) {
  return new Date(date - dayCount * MS_PER_DAY);
}
