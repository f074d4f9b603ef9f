import { pairs } from 'd3-array';
import { clamp } from 'es-toolkit';
import KDBush from 'kdbush';
import { computeBoundingBox, projectPoint } from './geometry.js';
import { generateLineSamples } from './lineSamples.js';
import { buildRouteLine } from './routeLine.js';

const SAMPLE_SPACING_M = 25;
const COVERAGE_RADIUS_M = 50;

/** A point every 25 m along `points`, starting at the first. */
export function resampleRoute(points) {
  return [...generateLineSamples(points, SAMPLE_SPACING_M)];
}

/** Whether the segment from `from` to `to` passes within 50 m of `sample`. */
export function isCoveredBySegment(sample, from, to) {
  // Projected around the sample: one projection for a 200 km route would be 1% off at its ends.
  const start = projectPoint(from, sample);
  const end = projectPoint(to, sample);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const ratio =
    squaredLength === 0 ? 0 : clamp(-(start.x * deltaX + start.y * deltaY) / squaredLength, 0, 1);
  const squaredDistance = (start.x + ratio * deltaX) ** 2 + (start.y + ratio * deltaY) ** 2;
  return squaredDistance <= COVERAGE_RADIUS_M ** 2;
}

/** Resamples a route and puts the samples in a k-d tree, to measure any number of tracks against. */
export function indexRoute(lines) {
  const samples = lines.flatMap(resampleRoute);
  const tree = new KDBush(samples.length);
  samples.forEach(sample => tree.add(sample.lon, sample.lat));
  return { samples, tree: tree.finish() };
}

function findNearbySampleIndexes(tree, from, to) {
  const fromBox = computeBoundingBox(from, COVERAGE_RADIUS_M);
  const toBox = computeBoundingBox(to, COVERAGE_RADIUS_M);
  return tree.range(
    Math.min(fromBox.west, toBox.west),
    Math.min(fromBox.south, toBox.south),
    Math.max(fromBox.east, toBox.east),
    Math.max(fromBox.north, toBox.north),
  );
}

/**
 * @param {object} indexedRoute From `indexRoute`.
 * @param {import('./geometry.js').Coordinate[][]} trackLines The track's continuous parts.
 * @returns {{percent: number, isCovered: boolean[]}} `isCovered` has one element for each sample.
 */
export function computeRouteCoverage({ samples, tree }, trackLines) {
  const isCovered = samples.map(() => false);
  for (const [from, to] of trackLines.flatMap(line => pairs(line))) {
    for (const index of findNearbySampleIndexes(tree, from, to)) {
      isCovered[index] ||= isCoveredBySegment(samples[index], from, to);
    }
  }
  return { percent: (100 * isCovered.filter(Boolean).length) / samples.length, isCovered };
}

/** The route as an encoded `polyline`, with the `missedRanges` of its points that the track missed. */
export function buildCoverageLine(indexedRoute, trackLines) {
  const { isCovered } = computeRouteCoverage(indexedRoute, trackLines);
  const sections = [];
  indexedRoute.samples.forEach((sample, index) => {
    sections.at(-1)?.points.push(sample);
    if (isCovered[index] !== isCovered[index - 1]) {
      sections.push({ points: [sample], isStraight: !isCovered[index] });
    }
  });
  const { polyline, straightRanges } = buildRouteLine(sections);
  return { polyline, missedRanges: straightRanges };
}
