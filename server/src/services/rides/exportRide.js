import createCalendar, { ICalEventStatus } from 'ical-generator';
import { buildFileName } from '../../domain/fileName.js';
import { buildAppUrl, LINK_PATHS } from '../../domain/links.js';
import { getExpectedEndAt } from '../../domain/rideSchedule.js';
import { HttpError } from '../../HttpError.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { createGpxFile } from '../routes/exportRouteGpx.js';
import { loadVisibleRide } from './rideAccess.js';

export async function exportRideGpx(database, { rideId, userId }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const route = await findRouteDetail(database, ride.routeId);
  if (route.isLineErased) {
    throw new HttpError(404, 'ROUTE_NOT_FOUND');
  }
  return createGpxFile(database, { ...route, name: ride.title }, ride.stops);
}

export async function exportRideCalendar(database, { rideId, userId, now }) {
  const ride = await loadVisibleRide(database, { rideId, userId });
  const calendar = createCalendar({ prodId: { company: 'Ashinami', product: 'Rides' } });
  calendar.createEvent({
    id: ride.id,
    sequence: ride.revision,
    stamp: now,
    start: ride.startAt,
    end: getExpectedEndAt(ride),
    summary: ride.title,
    description: ride.description || null,
    location: { title: ride.meetLabel, geo: { lat: ride.meetLat, lon: ride.meetLon } },
    url: buildAppUrl(LINK_PATHS.ride, ride.id),
    status: ride.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    fileName: buildFileName(ride.title, 'ics'),
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
