import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import { getDefaultExclusionReason } from '../../domain/activityExclusion.js';
import { getMonthKey } from '../../domain/monthKey.js';
import { computeSpeedKmh, MS_PER_SECOND, SECONDS_PER_HOUR } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';

const MAX_AVERAGE_SPEED_KMH = 100;
// Tolerates clock skew between the phone and the server.
const CLOCK_SKEW_TOLERANCE_MS = 2 * 60 * MS_PER_SECOND;
const MAX_RECORDING_MOVING_HOURS = 1000;

/** Turns `input`, as `newActivitySchema` parses it, into the row to insert, or throws its refusal. */
export function buildActivity({ user, input, now }) {
  const fields =
    input.source === 'manual' ? readManualEntry(input, user) : readRecording(input, user);
  const { startedAt, timeZone, distanceKm, movingTimeS } = fields;
  if (startedAt - now > CLOCK_SKEW_TOLERANCE_MS) {
    throw new HttpError(422, 'ACTIVITY_IN_FUTURE', { field: 'startedAt' });
  }
  const avgSpeedKmh = computeSpeedKmh(distanceKm, movingTimeS);
  if (avgSpeedKmh > MAX_AVERAGE_SPEED_KMH) {
    throw new HttpError(422, 'IMPLAUSIBLE_SPEED', { field: 'movingTimeS' });
  }
  const localStart = moment.tz(startedAt, timeZone);
  return {
    ...fields,
    ownerId: user.id,
    avgSpeedKmh,
    dayOfWeek: localStart.day(),
    startHour: localStart.hour(),
    month: getMonthKey(startedAt, timeZone),
    isExcludedFromMatching: getDefaultExclusionReason(fields) !== null,
    createdAt: now,
  };
}

function readManualEntry(entry, user) {
  return {
    ...entry,
    rideType: 'standard',
    endedAt: moment(entry.startedAt).add(entry.movingTimeS, 'seconds').toDate(),
    timeZone: user.timeZone,
  };
}

function readRecording(input, user) {
  const { source, rideType, omittedTimesMs = [] } = input;
  const { errorCode, startPoint, ...track } = input.track;
  if (errorCode) {
    throw new HttpError(422, errorCode);
  }
  if (track.movingTimeS > MAX_RECORDING_MOVING_HOURS * SECONDS_PER_HOUR) {
    throw new HttpError(422, 'IMPLAUSIBLE_DURATION');
  }
  return {
    ...track,
    source,
    rideType,
    isClimbingKnown: track.elevationProfile !== null,
    boundaryTimesMs: [...track.boundaryTimesMs, ...omittedTimesMs],
    // A virtual ride's coordinates are unrelated to the rider's time zone.
    timeZone:
      rideType === 'virtual' ? user.timeZone : lookUpTimeZone(startPoint.lat, startPoint.lon),
  };
}
