import { intersection, pick } from 'es-toolkit';
import moment from 'moment-timezone';

/** A series ends after this many consecutive rides that only the organiser joined. */
export const MAX_UNJOINED_RIDE_COUNT = 3;
/** A regular of a series has joined one of its latest rides, of this many. */
export const REGULAR_RIDE_COUNT = 2;

const LOCAL_START_FORMAT = 'YYYY-MM-DDTHH:mm:ss';
const PLAN_FIELDS = [
  'title',
  'description',
  'meetLat',
  'meetLon',
  'meetLabel',
  'timeZone',
  'paceMinKmh',
  'paceMaxKmh',
  'capacity',
  'visibility',
  'stops',
  'tags',
  'bring',
  'weatherCallLeadMinutes',
];
/** Sets of fields that are consistent only together. */
const LINKED_FIELDS = [
  ['startAt', 'localStart'],
  ['routeId', 'stops', 'meetLat', 'meetLon', 'meetLabel', 'timeZone'],
  ['paceMinKmh', 'paceMaxKmh'],
];

/**
 * The fields that a series copies to its next ride. `localStart` is the latest ride's regular date
 * and time, without an offset, so that neither daylight saving nor a moved ride shifts the series.
 */
export function buildSeriesPlan(ride) {
  const localStart = moment.tz(ride.startAt, ride.timeZone).format(LOCAL_START_FORMAT);
  return { ...pick(ride, PLAN_FIELDS), localStart };
}

export function addLinkedFields(fieldNames) {
  const linkedSets = LINKED_FIELDS.filter(names => intersection(names, fieldNames).length > 0);
  return [...fieldNames, ...linkedSets.flat()];
}

/** The first start that is whole weeks after `localStart`, and later than `publishedAt`. */
export function computeNextStart({ localStart, timeZone }, publishedAt) {
  const localTime = moment.utc(localStart);
  let next;
  do {
    const nextLocalStart = localTime.add(1, 'week').format(LOCAL_START_FORMAT);
    next = { localStart: nextLocalStart, startAt: moment.tz(nextLocalStart, timeZone).toDate() };
  } while (next.startAt <= publishedAt);
  return next;
}
