import { decodeTrackpoints } from '../../domain/geometry.js';
import { writeGpxDocument } from '../../domain/gpxDocument.js';
import { buildFileName } from '../../domain/fileName.js';
import { splitAtGaps } from '../../domain/routeGaps.js';
import { findRouteElevations } from '../../repositories/routeRepository.js';
import { loadVisibleRoute } from './routeAccess.js';

export async function exportRouteGpx(database, { routeId, user, language }) {
  const route = await loadVisibleRoute(database, { routeId, user, language });
  return createGpxFile(database, route, route.guide?.highlights ?? []);
}

/** Resolves to the ExportedFile of a RouteDetail, named after `route.name`, with `highlights` as waypoints. */
export async function createGpxFile(database, route, highlights) {
  const { name, isOverview, hasOsmData } = route;
  const lines = isOverview
    ? [route.waypoints.map(waypoint => ({ ...waypoint, name: formatWaypointName(waypoint) }))]
    : splitAtGaps(await loadTrackpoints(database, route), route.straightRanges);
  return {
    fileName: buildFileName(name, 'gpx'),
    mimeType: 'application/gpx+xml',
    content: writeGpxDocument({ name, isOverview, hasOsmData, lines, highlights }),
  };
}

// Both languages, because road signs are in Japanese and many bike computers cannot display it.
function formatWaypointName({ names }) {
  return names && `${names.en} ${names.ja}`;
}

async function loadTrackpoints(database, route) {
  return decodeTrackpoints(route.polyline, await findRouteElevations(database, route.id));
}
