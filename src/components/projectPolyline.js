import { expandPadding } from './map/mapCamera';
import { decodeCoordinates } from './map/mapGeometry';

// Keeps the scale finite for a line without width or height.
const MIN_SPAN_DEGREES = 1e-6;

function computeExtent(values) {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

/** The shorter way round, so that a line across the antimeridian stays connected. */
function computeLongitudeOffset(lon, originLon) {
  return ((lon - originLon + 540) % 360) - 180;
}

/**
 * @returns A function from a coordinate to `{x, y}` that centers `coordinates` in a padded box,
 *   north up and undistorted.
 */
export function fitProjection(coordinates, { width, height, padding }) {
  const [origin] = coordinates;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const computeX = ({ lon }) => computeLongitudeOffset(lon, origin.lon) * longitudeScale;
  const computeY = ({ lat }) => origin.lat - lat;

  const { top, right, bottom, left } = expandPadding(padding);
  const innerWidth = width - left - right;
  const innerHeight = height - top - bottom;
  const xExtent = computeExtent(coordinates.map(computeX));
  const yExtent = computeExtent(coordinates.map(computeY));
  const scale = Math.min(innerWidth / xExtent.span, innerHeight / yExtent.span);
  return coordinate => ({
    x: left + innerWidth / 2 + (computeX(coordinate) - xExtent.center) * scale,
    y: top + innerHeight / 2 + (computeY(coordinate) - yExtent.center) * scale,
  });
}

/** The `{x, y}` points of a non-empty encoded polyline, fitted to `box`. */
export function projectPolyline(polyline, box) {
  const coordinates = decodeCoordinates(polyline);
  return coordinates.map(fitProjection(coordinates, box));
}
