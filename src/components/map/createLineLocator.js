import CheapRuler from 'cheap-ruler';
import { convertToPosition, decodeCoordinates } from './mapGeometry';

// Where a line passes a coordinate twice, this selects the pass nearer to the preferred distance.
const OFFSET_KM_PER_SHIFTED_KM = 0.001;

/** The gaps among `straightRanges` have no length, as in the route's totals. */
function measureLegs(coordinates, straightRanges) {
  const ruler = new CheapRuler(coordinates[0].lat);
  const gaps = straightRanges.filter(range => range.isGap);
  let lengthKm = 0;
  const legs = coordinates.map((from, index) => {
    const to = coordinates[index + 1] ?? from;
    const startKm = lengthKm;
    if (!gaps.some(gap => index >= gap.startIndex && index < gap.endIndex)) {
      lengthKm += ruler.distance(convertToPosition(from), convertToPosition(to));
    }
    return { from, to, startKm, endKm: lengthKm };
  });
  return { legs, lengthKm };
}

/** @returns A function from a ratio (0 to 1) of a route's ridden length to the coordinate there. */
export function createLineLocator(coordinates, straightRanges) {
  const { legs, lengthKm } = measureLegs(coordinates, straightRanges);

  return ratio => {
    const distanceKm = ratio * lengthKm;
    const leg = legs.find(({ endKm }) => endKm > distanceKm);
    if (!leg) {
      return coordinates.at(-1);
    }
    const legRatio = (distanceKm - leg.startKm) / (leg.endKm - leg.startKm);
    return {
      lat: leg.from.lat + legRatio * (leg.to.lat - leg.from.lat),
      lon: leg.from.lon + legRatio * (leg.to.lon - leg.from.lon),
    };
  };
}

/** The `distanceKm` along `route` at which it passes nearest to `coordinate`, `offsetKm` away. */
export function findNearestPass(route, coordinate, preferredKm) {
  const { legs, lengthKm } = measureLegs(decodeCoordinates(route.polyline), route.straightRanges);
  const ruler = new CheapRuler(coordinate.lat);
  const position = convertToPosition(coordinate);
  const computeCost = ({ distanceKm, offsetKm }) =>
    offsetKm + OFFSET_KM_PER_SHIFTED_KM * Math.abs(distanceKm - preferredKm);

  return legs
    .map(({ from, to, startKm, endKm }) => {
      const { point, t: legRatio } = ruler.pointOnLine([from, to].map(convertToPosition), position);
      const ratio = Math.min(1, (startKm + legRatio * (endKm - startKm)) / lengthKm);
      return { distanceKm: ratio * route.distanceKm, offsetKm: ruler.distance(point, position) };
    })
    .reduce((nearest, pass) => (computeCost(pass) < computeCost(nearest) ? pass : nearest));
}
