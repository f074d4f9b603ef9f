import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import { HttpError } from '../../HttpError.js';
import { resolveStops } from './rideStops.js';

/** Adds to `fields` the values that are derived from `route` and the meeting point. */
export function buildRide(fields, route) {
  const timeZone = lookUpTimeZone(fields.meetLat, fields.meetLon);
  return {
    ...fields,
    timeZone,
    dayOfWeek: moment.tz(fields.startAt, timeZone).day(),
    paceMidKmh: (fields.paceMinKmh + fields.paceMaxKmh) / 2,
    routeId: route.id,
    distanceKm: route.distanceKm,
    elevationGainM: route.elevationGainM,
  };
}

/** `buildRide`, with the stops located on `route`. */
export async function resolveRide(
  database,
  { stops = [], tags = [], bring = [], ...fields },
  route,
) {
  return {
    ...buildRide(fields, route),
    stops: await resolveStops(database, stops, route),
    tags,
    bring,
  };
}

export function assertValidRide({ startAt, paceMinKmh, paceMaxKmh }, now) {
  if (startAt <= now) {
    throw new HttpError(422, 'RIDE_START_IN_PAST', { field: 'startAt' });
  }
  if (paceMinKmh > paceMaxKmh) {
    throw new HttpError(422, 'PACE_BAND_INVERTED', { field: 'paceMaxKmh' });
  }
}
