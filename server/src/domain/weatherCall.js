import moment from 'moment-timezone';
import { getChangeRefusalCode } from './rideStatus.js';

export const MIN_WEATHER_CALL_LEAD_MINUTES = 30;
export const MAX_WEATHER_CALL_LEAD_MINUTES = 72 * 60;
export const WEATHER_CALL_STATUSES = ['pending', 'confirmed'];

/** Null for a ride without a weather call. */
export function getWeatherCallDueAt({ startAt, weatherCallLeadMinutes }) {
  return weatherCallLeadMinutes
    ? moment(startAt).subtract(weatherCallLeadMinutes, 'minutes').toDate()
    : null;
}

export function isWeatherCallPending(ride, now) {
  return describeWeatherCall(ride, now)?.status === 'pending';
}

/** Null without a weather call, and once the ride has started or is cancelled. */
export function describeWeatherCall(ride, now) {
  const dueAt = getWeatherCallDueAt(ride);
  if (!dueAt || getChangeRefusalCode(ride, now)) {
    return null;
  }
  const confirmedAt = ride.weatherConfirmedAt ?? null;
  return { status: confirmedAt ? 'confirmed' : 'pending', dueAt, confirmedAt };
}
