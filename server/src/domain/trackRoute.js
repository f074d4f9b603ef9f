import { sum } from 'd3-array';
import { computeLineLengthM, decodePolyline } from './geometry.js';
import { applyElevationProfile } from './profileElevations.js';
import { hasImpossibleClimbing } from './routeClimbing.js';
import { connectLines, splitFileCoordinates } from './routeGaps.js';
import { buildRouteLine, getDistanceErrorCode } from './routeLine.js';
import { trimRecordingEnds } from './routeTrimming.js';
import { computeElevationGainM } from './trackElevation.js';
import { cleanElevations } from './trackElevationCleaning.js';
import { METRES_PER_KM } from './units.js';

const UNKNOWN_ELEVATIONS = { elevationsM: [], elevationProfile: null, elevationGainM: null };

/**
 * The stored form of a route along a file's `coordinates`, or `{errorCode}`. Elevations that climb
 * more than a road can are discarded.
 */
export function buildRouteFromFile({ coordinates, isRecording = false, trimEnds = isRecording }) {
  const route = buildRouteFromLines(cleanElevations(splitFileCoordinates(coordinates)), trimEnds);
  return hasImpossibleClimbing(route) ? { ...route, ...UNKNOWN_ELEVATIONS } : route;
}

/** The stored form of a route along a recorded `activity`, or `{errorCode}`. */
export function buildRouteFromActivity({ activity, trimEnds = true }) {
  const flatLines = activity.riddenPolylines.map(decodePolyline);
  if (!activity.elevationProfile) {
    return buildRouteFromLines(flatLines, trimEnds);
  }
  const lines = applyElevationProfile(flatLines, activity.elevationProfile);
  const route = buildRouteFromLines(lines, trimEnds);
  if (route.errorCode) {
    return route;
  }
  // The profile is too coarse to show small climbs, so it only measures what trimming removed.
  const trimmedGainM = Math.max(0, sum(lines, computeElevationGainM) - route.elevationGainM);
  return {
    ...route,
    elevationGainM: Math.max(0, Math.round(activity.elevationGainM - trimmedGainM)),
  };
}

function buildRouteFromLines(lines, isTrimmed) {
  const errorCode = getDistanceErrorCode(computeLineLengthM(lines.flat()) / METRES_PER_KM);
  if (errorCode) {
    return { errorCode };
  }
  const remainingLines = isTrimmed ? trimRecordingEnds(lines) : lines;
  if (remainingLines.length === 0) {
    return { errorCode: 'ROUTE_TOO_SHORT_TO_TRIM' };
  }
  return { ...buildRouteLine(connectLines(remainingLines)), isTrimmed };
}
