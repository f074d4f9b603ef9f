import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const EMPTY_BOUNDS = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };

// About 200 m.
const MIN_SEPARABLE_SPAN_DEG = 0.002;

export function encodeCoordinates(coordinates) {
  return polyline.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodeCoordinates(encodedPolyline) {
  return polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

export function isSameCoordinate(first, second) {
  return first.lat === second.lat && first.lon === second.lon;
}

export function computeDistanceM(first, second) {
  const ruler = new CheapRuler(first.lat, 'meters');
  return ruler.distance(convertToPosition(first), convertToPosition(second));
}

/** Splits a route into MapView lines, dashing each of its `straightRanges`. */
export function splitRouteLines(coordinates, straightRanges) {
  const lines = [];
  // Drawing a leg both out and back would fill the gaps between its dashes.
  const dashedLegKeys = new Set();
  let roadStartIndex = 0;
  for (const { startIndex, endIndex } of straightRanges) {
    const leg = coordinates.slice(startIndex, endIndex + 1);
    const legKey = leg.map(convertToPosition).sort().join();
    lines.push({ coordinates: coordinates.slice(roadStartIndex, startIndex + 1), isDashed: false });
    if (!dashedLegKeys.has(legKey)) {
      dashedLegKeys.add(legKey);
      lines.push({ coordinates: leg, isDashed: true });
    }
    roadStartIndex = endIndex;
  }
  lines.push({ coordinates: coordinates.slice(roadStartIndex), isDashed: false });
  return lines.filter(line => line.coordinates.length > 1);
}

/** The smallest bounds that hold `coordinates` and `initialBounds`. */
export function computeBounds(coordinates, initialBounds = EMPTY_BOUNDS) {
  return coordinates.reduce(
    (bounds, { lat, lon }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lon),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lon),
    }),
    initialBounds,
  );
}

export function computeSpanDeg({ south, west, north, east }) {
  return Math.max(north - south, east - west);
}

/** False for points that stay in one cluster when the camera is fitted to them. */
export function areSeparable(coordinates) {
  return computeSpanDeg(computeBounds(coordinates)) >= MIN_SEPARABLE_SPAN_DEG;
}

/** A position is GeoJSON's `[lon, lat]`, which the map libraries use. */
export function convertToPosition({ lat, lon }) {
  return [lon, lat];
}

export function convertToCoordinate([lon, lat]) {
  return { lat, lon };
}

/** A map zoomed far out reports longitudes beyond 180 degrees, which the API refuses. */
export function convertToBounds([west, south], [east, north]) {
  return { south, west: Math.max(west, -180), north, east: Math.min(east, 180) };
}
