import { range } from 'd3-array';
import { encodeUploadedSegment } from '../../dev/encodeUploadedSegment.js';
import { newActivitySchema } from '../../src/schemas/activitySchemas.js';
import { createActivity as saveActivity } from '../../src/services/activities/createActivity.js';
import { getTimeFromNow } from '../support/clock.js';
import { testServer } from '../support/testServer.js';

/**
 * Saves a manual activity through the real service: by default a flat 50 km at 25 km/h, yesterday.
 * `speedKmh` may be given in place of `movingTimeS`.
 */
export function createActivity(rider, fields = {}) {
  const {
    startedAt = getTimeFromNow({ days: -1 }),
    distanceKm = 50,
    speedKmh = 25,
    movingTimeS = Math.round((distanceKm / speedKmh) * 3600),
    elevationGainM = 0,
  } = fields;
  return saveInput(rider, {
    source: 'manual',
    startedAt: new Date(startedAt),
    distanceKm,
    movingTimeS,
    elevationGainM,
  });
}

/** Saves a recording through the real service; see `buildRecordingBody` for `options`. */
export function createRecordedActivity(rider, options) {
  return saveInput(rider, newActivitySchema.parse(buildRecordingBody(options)));
}

/**
 * The upload of a recording that passes `points`, one every `intervalS`. By default it runs
 * 11.12 km north from central Tokyo in 100 steps of 20 s, starting yesterday.
 */
export function buildRecordingBody(options = {}) {
  const {
    startedAt = getTimeFromNow({ days: -1 }),
    points = range(101).map(index => ({ lat: 35.68 + index / 1000, lon: 139.76 })),
    intervalS = 20,
    rideType = 'standard',
  } = options;
  const timedPoints = points.map((point, index) => ({
    ...point,
    timeMs: new Date(startedAt).getTime() + index * intervalS * 1000,
  }));
  return { source: 'gpx', rideType, segments: [encodeUploadedSegment(timedPoints)] };
}

function saveInput(user, input) {
  return testServer.database.runTransaction(transaction =>
    saveActivity(transaction, { user, input, now: new Date() }),
  );
}
