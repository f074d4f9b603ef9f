import { sum } from 'd3-array';
import { computeLineLengthM, decodePolyline } from '../../domain/geometry.js';
import { applyElevationProfile } from '../../domain/profileElevations.js';
import { splitFileCoordinates } from '../../domain/routeGaps.js';
import {
  buildRouteLine,
  MAX_ROUTE_DISTANCE_KM,
  MIN_ROUTE_DISTANCE_KM,
} from '../../domain/routeLine.js';
import { computeElevationGainM } from '../../domain/trackElevation.js';
import { buildRouteFromTrack } from '../../domain/trackTasks.js';
import { METRES_PER_KM } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';
import { findActivityTrack } from '../../repositories/activityRepository.js';
import { traceWaypoints } from '../routing/traceWaypoints.js';
import { runTrackTask } from '../runTrackTask.js';

/** Builds the line that a RouteSource describes, in its stored form, without storing it. */
export async function resolveRouteSource({ database, roadRouter }, { userId, source }) {
  const line = await buildSourceLine({ database, roadRouter }, { userId, source });
  assertRouteDistance(line.distanceKm);
  return { waypoints: [], isOverview: false, isTrimmed: false, ...line };
}

function buildSourceLine({ database, roadRouter }, { userId, source }) {
  if (source.waypoints) {
    return buildDrawnLine(roadRouter, source.waypoints);
  }
  if (source.activityId) {
    return buildActivityLine(database, { ...source, userId });
  }
  const lines = splitFileCoordinates(source.coordinates);
  return buildTrackLine(lines, source.trimEnds ?? source.isRecording ?? false);
}

async function buildDrawnLine(roadRouter, waypoints) {
  const { coordinates, legs } = await traceWaypoints(roadRouter, waypoints);
  // Only `coordinates` has elevations. Neighbouring legs share one of its points.
  let endIndex = 0;
  const sections = legs.map(leg => {
    const startIndex = endIndex;
    endIndex += leg.coordinates.length - 1;
    return { points: coordinates.slice(startIndex, endIndex + 1), isStraight: !leg.followsRoads };
  });
  return { ...buildRouteLine(sections), waypoints };
}

async function buildActivityLine(database, { activityId, userId, trimEnds = true }) {
  const activity = await findActivityTrack(database, { activityId, userId });
  if (!activity) {
    throw new HttpError(404, 'ACTIVITY_NOT_FOUND');
  }
  if (!activity.riddenPolylines) {
    throw new HttpError(422, 'ACTIVITY_HAS_NO_TRACK');
  }
  const flatLines = activity.riddenPolylines.map(decodePolyline);
  if (!activity.elevationProfile) {
    return buildTrackLine(flatLines, trimEnds);
  }
  const lines = applyElevationProfile(flatLines, activity.elevationProfile);
  const line = await buildTrackLine(lines, trimEnds);
  // The profile is too coarse to show small climbs, so it only measures what trimming removed.
  const trimmedGainM = Math.max(0, sum(lines, computeElevationGainM) - line.elevationGainM);
  return {
    ...line,
    elevationGainM: Math.max(0, Math.round(activity.elevationGainM - trimmedGainM)),
  };
}

function buildTrackLine(lines, isTrimmed) {
  const points = lines.flat();
  assertRouteDistance(computeLineLengthM(points) / METRES_PER_KM);
  return runTrackTask(buildRouteFromTrack, { lines, isTrimmed }, points.length);
}

function assertRouteDistance(distanceKm) {
  if (distanceKm < MIN_ROUTE_DISTANCE_KM) {
    throw new HttpError(422, 'ROUTE_TOO_SHORT');
  }
  if (distanceKm > MAX_ROUTE_DISTANCE_KM) {
    throw new HttpError(422, 'ROUTE_TOO_LONG');
  }
}
