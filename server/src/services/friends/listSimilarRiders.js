import { sort } from 'd3-array';
import { computeDistanceM } from '../../domain/geometry.js';
import { listSimilarityReasons, listSimilarTraitClasses } from '../../domain/riderSimilarity.js';
import { METRES_PER_KM } from '../../domain/units.js';
import { getHomeCenter, listAreas } from '../../geodata/regions.js';
import { findTraitClasses, listRidersByTraits } from '../../repositories/similarRiderRepository.js';
import { presentRider } from './presentRider.js';

const MAX_AREA_COUNT = 6;

export async function listSimilarRiders(database, { user, limit }, viewer) {
  const traitClasses = await findTraitClasses(database, user.id);
  if (!traitClasses || !user.area) {
    return { items: [], nextCursor: null, emptyReason: traitClasses ? 'no_area' : 'no_activities' };
  }

  const rows = await listRidersByTraits(database, {
    user,
    traitClassLists: listSimilarTraitClasses(traitClasses),
    areas: await listNearbyAreas(user),
    rowCount: limit,
  });
  const items = rows.map(row => ({
    ...presentRider(row, viewer),
    reasons: listSimilarityReasons({ traitClasses, area: user.area }, row),
  }));
  return { items, nextCursor: null, emptyReason: items.length === 0 ? 'no_matches' : null };
}

/**
 * The rider's own area, then those whose centre is within the travel radius, nearest first.
 * Others are located by area alone: distances to a home town would let a rider triangulate it.
 */
async function listNearbyAreas(user) {
  const getDistanceKm = center => computeDistanceM(getHomeCenter(user), center) / METRES_PER_KM;
  const radiusKm = user.travelRadiusKm ?? Infinity;
  const areas = await listAreas(user.countryCode, 'en');
  const otherAreas = sort(
    areas.filter(center => center.area !== user.area && getDistanceKm(center) <= radiusKm),
    getDistanceKm,
  );
  return [user.area, ...otherAreas.map(({ area }) => area)].slice(0, MAX_AREA_COUNT);
}
