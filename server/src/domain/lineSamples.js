import { pairs } from 'd3-array';
import { computeDistanceM, interpolatePoint } from './geometry.js';

/** Yields a point every `spacingM` along `points`, starting at the first. */
export function* generateLineSamples(points, spacingM) {
  yield points[0];
  let nextOffsetM = spacingM;
  for (const [from, to] of pairs(points)) {
    const lengthM = computeDistanceM(from, to);
    for (; nextOffsetM <= lengthM; nextOffsetM += spacingM) {
      yield interpolatePoint(from, to, nextOffsetM / lengthM);
    }
    nextOffsetM -= lengthM;
  }
}
