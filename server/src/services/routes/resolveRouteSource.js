import { omit } from 'es-toolkit';
import { computeMaxGainM } from '../../domain/routeClimbing.js';
import { buildRouteLine, getDistanceErrorCode } from '../../domain/routeLine.js';
import { buildRouteFromActivity } from '../../domain/trackRoute.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import { findActivity } from '../../repositories/activityRepository.js';
import { traceWaypoints } from '../routing/traceWaypoints.js';

// About 10,000 points. A longer line would delay other requests.
const MAX_INLINE_POLYLINE_LENGTH = 40_000;
const LINE_DEFAULTS = {
  waypoints: [],
  isOverview: false,
  isTrimmed: false,
  hasOsmData: false,
  hasOneWayRoads: null,
};

/** Builds the line that a parsed RouteSource describes, in its stored form, without storing it. */
export async function resolveRouteSource(dependencies, { userId, source }) {
  const line = await buildSourceLine(dependencies, { userId, source });
  const errorCode = line.errorCode ?? getDistanceErrorCode(line.distanceKm);
  if (errorCode) {
    throw new HttpError(422, errorCode);
  }
  return { ...LINE_DEFAULTS, ...line };
}

/** The RouteLine of a line in its stored form. */
export function presentRouteLine(line) {
  return {
    ...omit(line, ['thumbnailPolyline', 'elevationsM', 'waypoints', 'isOverview']),
    maxElevationGainM: computeMaxGainM(line),
  };
}

function buildSourceLine({ database, roadRouter, trackPool }, { userId, source }) {
  if (source.waypoints) {
    return buildDrawnLine(roadRouter, source.waypoints);
  }
  if (source.activityId) {
    return buildActivityLine({ database, trackPool }, { ...source, userId });
  }
  return source.track;
}

async function buildDrawnLine(roadRouter, waypoints) {
  const { coordinates, legs, hasOneWayRoads } = await traceWaypoints(roadRouter, waypoints);
  // Only `coordinates` has elevations. Neighbouring legs share one of its points.
  let endIndex = 0;
  const sections = legs.map(leg => {
    const startIndex = endIndex;
    endIndex += leg.coordinates.length - 1;
    return { points: coordinates.slice(startIndex, endIndex + 1), isStraight: !leg.followsRoads };
  });
  const hasOsmData = legs.some(leg => leg.followsRoads);
  return { ...buildRouteLine(sections), waypoints, hasOsmData, hasOneWayRoads };
}

async function buildActivityLine({ database, trackPool }, { activityId, userId, trimEnds }) {
  const activity = await findActivity(database, { activityId, userId });
  requireRecord(activity, 'ACTIVITY_NOT_FOUND');
  if (!activity.riddenPolylines) {
    throw new HttpError(422, 'ACTIVITY_HAS_NO_TRACK');
  }
  const input = { activity, trimEnds };
  return activity.riddenPolylines.join('').length > MAX_INLINE_POLYLINE_LENGTH
    ? trackPool.buildRouteFromActivity(input)
    : buildRouteFromActivity(input);
}
