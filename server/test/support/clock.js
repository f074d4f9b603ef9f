import moment from 'moment-timezone';
import { vi } from 'vitest';

/** Every API test starts at this instant: Thursday 14 January 2027, noon in Tokyo. */
export const START_TIME = new Date('2027-01-14T03:00:00Z');

/** Freezes `Date` at `instant`. Timers keep running. */
export function setTime(instant) {
  vi.setSystemTime(new Date(instant));
}

/** Returns the instant `duration`, such as `{days: -2}`, from the current test time. */
export function getTimeFromNow(duration) {
  return moment.utc().add(duration).toDate();
}

export function advanceTime(duration) {
  setTime(getTimeFromNow(duration));
}
