import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import {
  createThumbnailPolyline,
  encodePolyline,
  limitPointCount,
  simplifyLine,
} from '../../domain/geometry.js';
import { computeActivityTotals } from '../../domain/trackTotals.js';
import { decodeUploadedSegment } from '../../domain/trackUpload.js';
import { computeSpeedKmh, MS_PER_SECOND, SECONDS_PER_HOUR } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';

const MAX_AVERAGE_SPEED_KMH = 100;
// A phone's clock may run slightly ahead of the server's.
const CLOCK_SKEW_TOLERANCE_MS = 2 * 60 * MS_PER_SECOND;
const MAX_RECORDING_MOVING_HOURS = 1000;
const TRACK_TOLERANCE_M = 3;
const MAX_DISPLAYED_POINT_COUNT = 1500;

/** Turns the body of `POST /v1/activities` into the row to insert, or throws its refusal. */
export function buildActivity({ user, input, now }) {
  const fields = input.source === 'manual' ? readManualEntry(input, user) : readRecording(input);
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
    month: localStart.format('YYYY-MM'),
    isExcludedFromMatching: fields.rideType !== 'standard',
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

function readRecording({ source, rideType, segments }) {
  const { errorCode, lines, ...totals } = computeActivityTotals(
    segments.map(decodeUploadedSegment),
  );
  if (errorCode) {
    throw new HttpError(422, errorCode);
  }
  if (totals.movingTimeS > MAX_RECORDING_MOVING_HOURS * SECONDS_PER_HOUR) {
    throw new HttpError(422, 'IMPLAUSIBLE_DURATION');
  }
  const simplifiedLines = lines.map(points => simplifyLine(points, TRACK_TOLERANCE_M));
  const displayedPoints = limitPointCount(simplifiedLines.flat(), MAX_DISPLAYED_POINT_COUNT);
  return {
    ...totals,
    source,
    rideType,
    timeZone: lookUpTimeZone(displayedPoints[0].lat, displayedPoints[0].lon),
    trackPolyline: encodePolyline(displayedPoints),
    riddenPolylines: simplifiedLines.map(encodePolyline),
    thumbnailPolyline: createThumbnailPolyline(displayedPoints),
  };
}
