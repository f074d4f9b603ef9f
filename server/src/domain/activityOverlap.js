import { least, pairs, sum } from 'd3-array';
import { isEqual, pick } from 'es-toolkit';
import moment from 'moment-timezone';
import { MS_PER_DAY, MS_PER_SECOND } from './units.js';

const MIN_OVERLAP_RATIO = 0.8;
const MAX_STOPPED_TIME_MS = 7 * MS_PER_DAY;
// Two devices on one ride differ by less than the remaining 5%.
const MAX_FRAGMENT_RATIO = 0.95;
// A file with a longer pause joins several rides, each of which is whole.
const MAX_PAUSE_MS = MS_PER_DAY / 2;
const MANUAL_ENTRY_DISTANCE_TOLERANCE = 0.1;
const FIGURE_FIELDS = [
  'rideType',
  'startedAt',
  'timeZone',
  'distanceKm',
  'movingTimeS',
  'elevationGainM',
  'isClimbingKnown',
];

/** Whether `stored` was read from the file of `recording`, by these rules or an earlier release's. */
export function isSameFile(recording, stored) {
  return (
    recording.source === stored.source &&
    [stored.startedAt, stored.endedAt].every(date =>
      recording.boundaryTimesMs.includes(date.getTime()),
    )
  );
}

export function hasSameFigures(recording, stored) {
  return isEqual(pick(recording, FIGURE_FIELDS), pick(stored, FIGURE_FIELDS));
}

/** Whether the two record the same ride, in whole or in part. */
export function isSameRide(recording, stored) {
  const storedSpan = getTimeSpan(stored);
  const overlapMs = sum(recording.riddenSpans, ({ startMs, endMs }) =>
    Math.max(0, Math.min(endMs, storedSpan.endMs) - Math.max(startMs, storedSpan.startMs)),
  );
  const shorterTimeMs = Math.min(recording.movingTimeS, stored.movingTimeS) * MS_PER_SECOND;
  return overlapMs >= MIN_OVERLAP_RATIO * shorterTimeMs || isSameFile(recording, stored);
}

/** Whether `stored`, a recording of the same ride, holds only a part of `recording`. */
export function isFragmentOf(recording, stored) {
  const getDurationMs = ({ startedAt, endedAt }) => endedAt - startedAt;
  const isOneRide = pairs(recording.riddenSpans).every(
    ([span, nextSpan]) => nextSpan.startMs - span.endMs <= MAX_PAUSE_MS,
  );
  return (
    isOneRide &&
    stored.distanceKm < MAX_FRAGMENT_RATIO * recording.distanceKm &&
    getDurationMs(stored) < MAX_FRAGMENT_RATIO * getDurationMs(recording)
  );
}

/** Of the manual `entries` with the day of `recording` and nearly its distance, the nearest one. */
export function findMatchingManualEntry(recording, entries) {
  const getDifferenceKm = entry => Math.abs(entry.distanceKm - recording.distanceKm);
  const matchingEntries = entries.filter(
    entry =>
      formatLocalDate(entry) === formatLocalDate(recording) &&
      getDifferenceKm(entry) <= MANUAL_ENTRY_DISTANCE_TOLERANCE * recording.distanceKm,
  );
  return least(matchingEntries, getDifferenceKm);
}

function formatLocalDate({ startedAt, timeZone }) {
  return moment.tz(startedAt, timeZone).format('YYYY-MM-DD');
}

/**
 * A file that joins distant days, or whose clock jumped, can span years. It counts as lasting its
 * moving time, or every ride in between would be its duplicate.
 */
function getTimeSpan({ startedAt, endedAt, movingTimeS }) {
  const startMs = startedAt.getTime();
  const nonstopEndMs = startMs + movingTimeS * MS_PER_SECOND;
  const isContinuous = endedAt - nonstopEndMs <= MAX_STOPPED_TIME_MS;
  return { startMs, endMs: isContinuous ? endedAt.getTime() : nonstopEndMs };
}
