import { computeDistanceM, decodePolyline } from '../../domain/geometry.js';
import { buildTimeline } from '../../domain/rideTimeline.js';
import { MAX_END_DISTANCE_M } from '../../domain/routeShape.js';
import { describePosition } from '../locations/describePosition.js';
import { loadVisibleRoute } from '../routes/routeAccess.js';
import { resolveStops } from './rideStops.js';

/** `buildTimeline`, with a `finishLabel` when the route ends away from the meeting point. */
export async function loadTimeline(database, { ride, route, language }) {
  const position = decodePolyline(route.thumbnailPolyline).at(-1);
  const endsElsewhere =
    computeDistanceM(position, { lat: ride.meetLat, lon: ride.meetLon }) > MAX_END_DISTANCE_M;
  const finish = endsElsewhere ? await describePosition(database, { position, language }) : null;
  return { ...buildTimeline(ride), finishLabel: finish?.label ?? null };
}

/** The times of a ride that has a route, and no meeting point yet. */
export async function previewRideTimes(database, { user, body }) {
  const route = await loadVisibleRoute(database, { routeId: body.routeId, user });
  const stops = await resolveStops(database, body.stops, route);
  return buildTimeline({ ...body, stops, distanceKm: route.distanceKm });
}
