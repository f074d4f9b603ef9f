import CheapRuler from 'cheap-ruler';
import { convertToPosition } from './mapGeometry';

/**
 * @returns A function from a ratio (0 to 1) of a route's ridden length to the coordinate there.
 *   The gaps among `straightRanges` have no length, as in the route's totals.
 */
export function createLineLocator(coordinates, straightRanges) {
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
