import lookUpTimeZone from '@photostructure/tz-lookup';
import { compact, minBy } from 'es-toolkit';
import { computeBoundingBox, computeDistanceM } from '../../domain/geometry.js';
import { LOCATION_KINDS, RADIUS_M_BY_LOCATION_KIND } from '../../domain/locationKinds.js';
import { findNearestTown, listNearestOfEachKind } from '../../repositories/locationRepository.js';
import { createNearbyLabel } from './presentLocation.js';

/** Labels a position with the highest-priority location in range, or else its coordinates. */
export async function describePosition(database, { position, language }) {
  const box = computeBoundingBox(position, RADIUS_M_BY_LOCATION_KIND.neighbourhood);
  const nearbyLocations = await listNearestOfEachKind(database, { position, box });
  const town = await findNearestTown(database, position);
  const locationsInRange = compact([...nearbyLocations, town]).filter(
    row => computeDistanceM(position, row) <= RADIUS_M_BY_LOCATION_KIND[row.kind],
  );
  const location = minBy(locationsInRange, row => LOCATION_KINDS.indexOf(row.kind));
  const { lat, lon } = position;
  return {
    label: location
      ? createNearbyLabel(location, language)
      : `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    timeZone: lookUpTimeZone(lat, lon),
  };
}
