import createCalendar, { ICalEventStatus } from 'ical-generator';
import moment from 'moment-timezone';
import { buildFileName } from '../../domain/fileName.js';
import { computeMovingTimeS } from '../../domain/paceForecast.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { createGpxFile } from '../routes/exportRouteGpx.js';
import { loadVisibleRide } from './rideAccess.js';

export async function exportRideGpx(database, { rideId, userId }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const route = await findRouteDetail(database, ride.routeId);
  return createGpxFile(database, { ...route, name: ride.title });
}

/** The event lasts as long as the route takes at the bottom of the pace band. */
export async function exportRideCalendar(database, { rideId, userId, now }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const calendar = createCalendar({ prodId: { company: 'Ashinami', product: 'Rides' } });
  calendar.createEvent({
    id: ride.id,
    sequence: ride.revision,
    stamp: now,
    start: ride.startAt,
    end: moment(ride.startAt).add(computeMovingTimeS(ride, ride.paceMinKmh), 'seconds').toDate(),
    summary: ride.title,
    description: ride.description || null,
    location: { title: ride.meetLabel, geo: { lat: ride.meetLat, lon: ride.meetLon } },
    url: `ashinami://rides/${ride.id}`,
    status: ride.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    fileName: buildFileName(ride.title, 'ics'),
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
