import { extent } from 'd3-array';
import { round } from 'es-toolkit';
import { decodePolyline, limitPointCount, projectPoint } from '../domain/geometry.js';

const MAX_POINT_COUNT = 400;
// Keeps the scale finite for a line without width or height.
const MIN_SPAN_M = 1;

function measureAxis(offsetsM) {
  const [minM, maxM] = extent(offsetsM);
  return { centerM: (minM + maxM) / 2, spanM: Math.max(maxM - minM, MIN_SPAN_M) };
}

/** The route's `points` in SVG coordinates, north up and centered in the padded box. */
export function projectRoute({ polyline, isOverview }, { width, height, paddingX, paddingY }) {
  const positions = limitPointCount(decodePolyline(polyline), MAX_POINT_COUNT);
  const offsets = positions.map(position => projectPoint(position, positions[0]));
  const xAxis = measureAxis(offsets.map(({ x }) => x));
  const yAxis = measureAxis(offsets.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * paddingX) / xAxis.spanM,
    (height - 2 * paddingY) / yAxis.spanM,
  );
  const points = offsets.map(({ x, y }) => [
    round(width / 2 + (x - xAxis.centerM) * scale, 1),
    round(height / 2 - (y - yAxis.centerM) * scale, 1),
  ]);
  return { width, height, points, isOverview };
}
