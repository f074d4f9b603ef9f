import { compact, uniqBy } from 'es-toolkit';
import { MAX_SCORE, MIN_MATCH_SCORE } from '../../domain/fitBounds.js';
import {
  compareByVerdict,
  containsFinalHero,
  HERO_RING_KM,
  selectHeroRide,
} from '../../domain/rideRanking.js';
import { findRoutePolylines } from '../../repositories/routeRepository.js';
import { presentRides } from '../rides/presentRide.js';
import {
  buildNearestRideSearch,
  buildSearch,
  buildSearchPage,
  generateRides,
  getNearestDistanceKm,
  searchRides,
} from './searchRides.js';

const MAX_CANDIDATE_COUNT = 200;
const CANDIDATE_BATCH_SIZE = 50;

const NO_RECOMMENDATIONS = {
  items: [],
  nextCursor: null,
  hero: null,
  heroPolyline: null,
  emptyReason: null,
  nearestRideDistanceKm: null,
  isPaceEased: false,
};

/** The rides within the travel radius that the rider can join and that score 60. */
export async function listRecommendations(database, { viewer, query }) {
  const { sort, cursor, limit } = query;
  const { user, fitness } = viewer;
  if (!fitness || viewer.activities.length === 0) {
    return { ...NO_RECOMMENDATIONS, emptyReason: 'no_activities' };
  }
  const search = buildSearch(viewer, {
    filters: {
      scoreRange: { minScore: MIN_MATCH_SCORE, maxScore: MAX_SCORE },
      joinableByUserId: user.id,
      radiusKm: user.travelRadiusKm,
    },
    sort: 'fit',
    // By verdict, every page is a part of the same highest scores.
    cursor: sort === 'verdict' ? undefined : cursor,
    rowCount: CANDIDATE_BATCH_SIZE,
  });
  const candidates = await searchCandidates(database, search, {
    viewer,
    isSufficient: rides =>
      containsPage(rides, query) && (cursor || containsFinalHero(rides, viewer)),
  });
  const emptyPage = { ...NO_RECOMMENDATIONS, isPaceEased: fitness.ridesLast28d === 0 };
  if (candidates.length === 0 && !cursor) {
    return { ...emptyPage, ...(await explainEmptySearch(database, search)) };
  }

  const rides = sort === 'verdict' ? listByVerdictAfter(candidates, cursor) : candidates;
  const hero = cursor ? undefined : await findHeroRide(database, { candidates, search, viewer });
  const page = buildSearchPage(rides, limit);
  return { ...emptyPage, ...(await presentPage(database, { page, hero, cursor, viewer })) };
}

/** The rows of `search`, each with its verdict, until `isSufficient(rides)`. */
async function searchCandidates(database, search, { viewer, isSufficient }) {
  const rides = [];
  for await (const ride of generateRides(database, search)) {
    rides.push({ verdict: viewer.assessRide(ride).verdict, ...ride });
    if (rides.length === MAX_CANDIDATE_COUNT || isSufficient(rides)) {
      break;
    }
  }
  return rides;
}

/** Whether no lower score could enter the page, or the row after it. Good matches sort first. */
function containsPage(rides, { sort, cursor, limit }) {
  if (sort === 'score') {
    return rides.length > limit;
  }
  const goodMatches = rides.filter(ride => ride.verdict === 'good_match');
  return listByVerdictAfter(goodMatches, cursor).length > limit;
}

function listByVerdictAfter(rides, cursor) {
  return rides.filter(ride => !cursor || compareByVerdict(ride, cursor) > 0).sort(compareByVerdict);
}

async function findHeroRide(database, { candidates, search, viewer }) {
  // Within a wide radius, distant rides can hold all of the highest scores.
  const isRadiusWide = (search.filters.radiusKm ?? Infinity) > HERO_RING_KM;
  if (
    !isRadiusWide ||
    candidates.length < MAX_CANDIDATE_COUNT ||
    containsFinalHero(candidates, viewer)
  ) {
    return selectHeroRide(candidates, viewer);
  }
  const filters = { ...search.filters, radiusKm: HERO_RING_KM };
  const nearbyCandidates = await searchCandidates(
    database,
    { ...search, filters },
    { viewer, isSufficient: rides => containsFinalHero(rides, viewer) },
  );
  return selectHeroRide([...nearbyCandidates, ...candidates], viewer);
}

async function presentPage(database, { page, hero, cursor, viewer }) {
  const firstRide = cursor ? undefined : page.items[0];
  const routeIds = compact([firstRide, hero]).map(ride => ride.routeId);
  // The hero need not be on the page. One statement reads both.
  const rides = uniqBy(compact([...page.items, hero]), ride => ride.id);
  const [summaries, polylinesByRouteId] = await Promise.all([
    presentRides(database, rides, viewer),
    findRoutePolylines(database, routeIds),
  ]);
  const heroSummary = summaries.find(({ id }) => id === hero?.id);
  const heroLine = polylinesByRouteId.get(hero?.routeId);
  return {
    items: summaries.filter(({ id }) => page.items.some(ride => ride.id === id)),
    nextCursor: page.nextCursor,
    hero: heroSummary && heroLine ? { ...heroSummary, polyline: heroLine } : null,
    heroPolyline: polylinesByRouteId.get(firstRide?.routeId) ?? null,
  };
}

async function explainEmptySearch(database, search) {
  const matchSearch = buildNearestRideSearch(search);
  const matchDistanceKm = getNearestDistanceKm(await searchRides(database, matchSearch));
  if (matchDistanceKm !== null) {
    return { emptyReason: 'outside_radius', nearestRideDistanceKm: matchDistanceKm };
  }
  const filters = { ...matchSearch.filters, scoreRange: null };
  const rides = await searchRides(database, { ...matchSearch, filters });
  return { emptyReason: 'no_matches', nearestRideDistanceKm: getNearestDistanceKm(rides) };
}
