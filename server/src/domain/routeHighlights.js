import { minIndex } from 'd3-array';
import { pick, round } from 'es-toolkit';
import { computeDistanceM } from './geometry.js';
import { resampleRoute } from './routeCoverage.js';
import { decodeRiddenLines, locateAlongLines } from './routeLine.js';

// A stored highlight is `{distanceKm, position?, en, ja}`. Without a `position`, it lies on the
// line at `distanceKm`.

// Clients show a distance rounded to 0.1 mi, and send it back that way.
const ROUNDING_TOLERANCE_KM = 0.081;
// Where a line passes a position twice, this selects the pass nearer to the previous distance.
const OFFSET_M_PER_SHIFTED_KM = 10;

/** Gives each highlight its `position`. One beyond the end of the line is at the end. */
export function locateHighlights(highlights, route) {
  const lines = decodeRiddenLines(route);
  return highlights.map(highlight => {
    const distanceKm = Math.min(highlight.distanceKm, route.distanceKm);
    const position = highlight.position ?? locateAlongLines(lines, distanceKm / route.distanceKm);
    return { ...highlight, distanceKm, position };
  });
}

/** Keeps each highlight's `position`, and sets `distanceKm` to where `route` passes nearest. */
export function measureHighlights(highlights, route) {
  const samples = decodeRiddenLines(route).flatMap(points => resampleRoute(points));
  const getDistanceKm = index => (route.distanceKm * index) / samples.length;
  return highlights.map(highlight => {
    const nearestIndex = minIndex(
      samples,
      (sample, index) =>
        computeDistanceM(sample, highlight.position) +
        OFFSET_M_PER_SHIFTED_KM * Math.abs(getDistanceKm(index) - highlight.distanceKm),
    );
    return { ...highlight, distanceKm: round(getDistanceKm(nearestIndex), 1) };
  });
}

/**
 * Applies a curator's `highlights` to the stored `route`. One whose distance is unchanged keeps its
 * position, and is measured along `newLine` if there is one. Any other lies at its distance.
 */
export function mergeHighlights(highlights, { route, newLine }) {
  const keptHighlights = newLine
    ? measureHighlights(locateHighlights(route.highlights, route), newLine)
    : route.highlights.map(highlight => pick(highlight, ['position']));
  return highlights.map(highlight => ({
    distanceKm: highlight.distanceKm,
    ...keptHighlights[findStoredIndex(route.highlights, highlight)],
    ...pick(highlight, ['en', 'ja']),
  }));
}

/** Highlights have no id. Of several at one distance, the name decides. Returns -1 for none. */
function findStoredIndex(storedHighlights, { distanceKm, en }) {
  const matches = storedHighlights.filter(
    stored => Math.abs(stored.distanceKm - distanceKm) < ROUNDING_TOLERANCE_KM,
  );
  return storedHighlights.indexOf(matches.find(match => match.en.name === en.name) ?? matches[0]);
}
