import { pick } from 'es-toolkit';
import { decodePolyline } from '../../domain/geometry.js';
import { buildCoverageLine, computeRouteCoverage, indexRoute } from '../../domain/routeCoverage.js';
import { decodeRiddenLines } from '../../domain/routeLine.js';
import { findActivity } from '../../repositories/activityRepository.js';
import { findPublishedRoute } from '../../repositories/curatedRouteRepository.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { isCuratedRegion } from '../curatedRegion.js';

async function loadTrackLines(database, { userId, activityId }) {
  const track = await findActivity(database, { userId, activityId });
  return track ? track.riddenPolylines.map(decodePolyline) : [];
}

/** The percentage of the challenge's route that each recording covers, by activity id. */
export async function measureRouteCoverages(database, { userId, challenge, activities }) {
  const recordingIds = activities.filter(({ source }) => source !== 'manual').map(({ id }) => id);
  const isCurrent = challenge.evaluatedRevision === challenge.revision;
  const coverages = isCurrent ? pick(challenge.routeCoverages, recordingIds) : {};
  const unmeasuredIds = recordingIds.filter(activityId => !(activityId in coverages));
  if (unmeasuredIds.length === 0) {
    return coverages;
  }
  const route = await findRouteDetail(database, challenge.routeCopyId);
  const indexedRoute = indexRoute(decodeRiddenLines(route));
  for (const activityId of unmeasuredIds) {
    const trackLines = await loadTrackLines(database, { userId, activityId });
    coverages[activityId] = computeRouteCoverage(indexedRoute, trackLines).percent;
  }
  return coverages;
}

/** The challenge's route, with the parts that `activityId` missed: all of it when that is null. */
export async function describeRouteAttempt(database, { user, challenge, activityId }) {
  const [route, publishedRoute, trackLines] = await Promise.all([
    findRouteDetail(database, challenge.routeCopyId),
    findPublishedRoute(database, challenge.routeId),
    loadTrackLines(database, { userId: user.id, activityId }),
  ]);
  return {
    ...pick(route, ['distanceKm', 'elevationGainM']),
    ...buildCoverageLine(indexRoute(decodeRiddenLines(route)), trackLines),
    isPublished: isCuratedRegion(user) && publishedRoute !== null,
  };
}
