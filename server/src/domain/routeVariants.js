import { round, sum } from 'es-toolkit';
import { decodeTrackpoints } from './geometry.js';
import { buildOverviewLine, buildRouteLine } from './routeLine.js';
import { classifyShape } from './routeShape.js';

/**
 * The stored form of `route` ridden from its finish, or to its far end and back, or both.
 * @param {object} route A RouteDetail.
 * @param {?number[]} elevationsM The result of `findRouteElevations`.
 */
export function buildVariantLine(route, elevationsM, { isReversed, isOutAndBack }) {
  // For each pass along the route, whether it runs backward.
  const passes = isOutAndBack ? [isReversed, !isReversed] : [isReversed];
  const line = route.isOverview
    ? buildOverviewPasses(route, passes)
    : buildTrackPasses(decodeSections(route, elevationsM), passes);
  return { ...line, elevationGainM: computeGainM(route, passes) };
}

function buildOverviewPasses({ waypoints, distanceKm }, passes) {
  const passWaypoints = passes.flatMap((isBackward, passIndex) =>
    // The second pass starts at the last waypoint of the first.
    (isBackward ? waypoints.toReversed() : waypoints).slice(passIndex),
  );
  return { ...buildOverviewLine(passWaypoints), distanceKm: distanceKm * passes.length };
}

function buildTrackPasses(sections, passes) {
  const backwardSections = sections
    .toReversed()
    .map(section => ({ ...section, points: section.points.toReversed() }));
  const passSections = passes.flatMap(isBackward => (isBackward ? backwardSections : sections));
  return { ...buildRouteLine(passSections), waypoints: [], isOverview: false };
}

/** @returns {import('./routeLine.js').RouteSection[]} */
function decodeSections({ polyline, straightRanges }, elevationsM) {
  const points = decodeTrackpoints(polyline, elevationsM);
  const sections = [];
  let roadStartIndex = 0;
  for (const { startIndex, endIndex, isGap } of straightRanges) {
    sections.push(
      { points: points.slice(roadStartIndex, startIndex), isStraight: false },
      { points: points.slice(startIndex, endIndex + 1), isStraight: true, isGap },
    );
    roadStartIndex = endIndex + 1;
  }
  sections.push({ points: points.slice(roadStartIndex), isStraight: false });
  return sections.filter(section => section.points.length > 0);
}

/** Starts from the stored total, which may be published or entered and not measurable on the line. */
function computeGainM(route, passes) {
  const netRiseM = getNetRiseM(route);
  if (route.elevationGainM === null || netRiseM === null) {
    return null;
  }
  const backwardGainM = Math.max(0, route.elevationGainM - netRiseM);
  const gainsM = passes.map(isBackward => (isBackward ? backwardGainM : route.elevationGainM));
  return round(sum(gainsM), 1);
}

/** The height of the finish above the start, or null when it is unknown. */
function getNetRiseM(route) {
  if (route.elevationProfile) {
    return route.elevationProfile.at(-1) - route.elevationProfile[0];
  }
  return classifyShape(route) === 'one_way' ? null : 0;
}
