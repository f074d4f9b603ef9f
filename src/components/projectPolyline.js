import polylineCodec from '@mapbox/polyline';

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
 * Projects a non-empty encoded polyline into the centre of a box, north up and undistorted.
 *
 * @returns {{x: number, y: number}[]}
 */
export function projectPolyline(polyline, { width, height, padding }) {
  const coordinates = polylineCodec.decode(polyline);
  const [originLat, originLon] = coordinates[0];
  const longitudeScale = Math.cos((originLat * Math.PI) / 180);
  const points = coordinates.map(([lat, lon]) => ({
    x: computeLongitudeOffset(lon, originLon) * longitudeScale,
    y: originLat - lat,
  }));

  const xExtent = computeExtent(points.map(point => point.x));
  const yExtent = computeExtent(points.map(point => point.y));
  const scale = Math.min(
    (width - 2 * padding) / xExtent.span,
    (height - 2 * padding) / yExtent.span,
  );
  return points.map(({ x, y }) => ({
    x: width / 2 + (x - xExtent.center) * scale,
    y: height / 2 + (y - yExtent.center) * scale,
  }));
}
