import moment from 'moment-timezone';
import { isJoinedState } from './rideRoles.js';
import { getExpectedEndAt } from './rideSchedule.js';

const EVENING_START_HOUR = 17;

/** For this long after a ride's start, Home asks whether the rider rode. */
export const ATTENDANCE_QUESTION_DAYS = 7;
export const ATTENDANCES = ['unanswered', 'rode', 'absent'];

/** A ride's day starts on the previous evening, in the ride's time zone. */
export function getRideDayStartAt({ startAt, timeZone }) {
  const previousDay = moment.tz(startAt, timeZone).subtract(1, 'day');
  return previousDay.hour(EVENING_START_HOUR).startOf('hour').toDate();
}

export function hasRideFinished(ride, now) {
  return getExpectedEndAt(ride) <= now;
}

/** Returns the error code that refuses an announcement by the organiser, or null. */
export function getAnnouncementRefusalCode(ride, now) {
  if (ride.cancelledAt) {
    return 'RIDE_CANCELLED';
  }
  return hasRideFinished(ride, now) ? 'RIDE_FINISHED' : null;
}

/** Returns the error code that denies the viewer of `ride` a result, or null. */
export function getResultRefusalCode(ride, now) {
  if (ride.cancelledAt) {
    return 'RIDE_CANCELLED';
  }
  if (!isJoinedState(ride.viewerState)) {
    return 'NOT_JOINED';
  }
  return hasRideFinished(ride, now) ? null : 'RIDE_NOT_FINISHED';
}

/** An `activity` that overlaps the ride takes precedence over `isAbsent`. */
export function getAttendance({ activity, isAbsent }) {
  if (activity) {
    return 'rode';
  }
  return isAbsent ? 'absent' : 'unanswered';
}
