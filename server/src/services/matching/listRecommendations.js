import { MAX_SCORE, MIN_MATCH_SCORE } from '../../domain/fitBounds.js';
import { getHomeCenter } from '../../geodata/regions.js';
import { findRouteDetail } from '../../repositories/routeRepository.js';
import { presentRidePage } from '../rides/presentRide.js';
import { loadMatchingInputs } from './loadMatchingInputs.js';
import { buildSearchPage, searchRides } from './searchRides.js';

const NO_ACTIVITIES_PAGE = {
  items: [],
  nextCursor: null,
  heroPolyline: null,
  emptyReason: 'no_activities',
  isPaceEased: false,
};

/** The rides within the travel radius that the rider can join and that score 60, best first. */
export async function listRecommendations(database, { user, query: { cursor, limit }, now }) {
  const { fitness, estimatePace } = await loadMatchingInputs(database, { userId: user.id, now });
  if (!fitness) {
    return NO_ACTIVITIES_PAGE;
  }
  const search = {
    userId: user.id,
    fitness,
    origin: getHomeCenter(user),
    filters: {
      scoreRange: { minScore: MIN_MATCH_SCORE, maxScore: MAX_SCORE },
      joinableByUserId: user.id,
      radiusKm: getRadiusKm(user),
    },
    sort: 'fit',
    cursor,
    rowCount: limit + 1,
    now,
  };
  const rides = await searchRides(database, search);
  const isFirstPage = cursor === undefined;
  const [page, heroRoute] = await Promise.all([
    presentRidePage(database, buildSearchPage(rides, limit), { user, estimatePace, now }),
    isFirstPage && rides.length > 0 ? findRouteDetail(database, rides[0].routeId) : null,
  ]);
  return {
    ...page,
    heroPolyline: heroRoute?.polyline ?? null,
    emptyReason: isFirstPage && rides.length === 0 ? await findEmptyReason(database, search) : null,
    isPaceEased: fitness.ridesLast28d === 0,
  };
}

/** A radius means nothing without a home town or an area to measure it from. */
function getRadiusKm(user) {
  return user.homeLat === null ? null : user.travelRadiusKm;
}

async function findEmptyReason(database, search) {
  const filters = { ...search.filters, radiusKm: null };
  const distantRides = await searchRides(database, {
    ...search,
    filters,
    sort: 'date',
    rowCount: 1,
  });
  return distantRides.length > 0 ? 'outside_radius' : 'no_matches';
}
