import {
  getAnnouncementRefusalCode,
  getResultRefusalCode,
  getRideDayStartAt,
} from '../../domain/rideDay.js';
import { isOrganiser } from '../../domain/rideRoles.js';
import { describeWeatherCall } from '../../domain/weatherCall.js';
import { findPinnedAnnouncement } from './announcements.js';
import { getOrganiserRecord } from './organiserRecord.js';

/** The fields of `rideDayShape`, for the ride's detail as `userId` sees it. */
export async function describeRideDay(database, { ride, userId, now }) {
  return {
    organiserRecord: await getOrganiserRecord(database, { organiserId: ride.organiserId, now }),
    announcement: await findPinnedAnnouncement(database, ride),
    canAnnounce: isOrganiser(ride, userId) && getAnnouncementRefusalCode(ride, now) === null,
    weatherCallLeadMinutes: ride.weatherCallLeadMinutes ?? null,
    weatherCall: describeWeatherCall(ride, now),
    rideDayStartAt: getRideDayStartAt(ride),
    hasResult: getResultRefusalCode(ride, now) === null,
  };
}
