import sql, { join } from 'sql-template-tag';
import { ROUNDING_MARGINS } from '../domain/displayRounding.js';
import { listRideDays, listRideRanges } from '../domain/fitBounds.js';
import { computeEnclosingBounds, listGridCells, wrapBounds } from '../domain/searchArea.js';
import { RIDE_CELL_IDS } from './cellIdRepository.js';
import { buildRideVisiblePredicate } from './rideVisibility.js';

/**
 * @typedef {object} RideSearch
 * @property {string} userId
 * @property {'metric'|'imperial'} units Filters compare values as a card rounds them in these.
 * @property {?object} fitness The rider's fitness profile. Sorting by fit needs one.
 * @property {{lat: number, lon: number}} origin Where distances are measured from.
 * @property {object} filters Values for keys of FILTERS. A null or missing one is not applied.
 * @property {'date'|'beginners'|'fit'|'nearest'} sort `beginners` needs `welcomesBeginners`.
 * @property {{sortValue: number, startAt: Date, id: string}} [cursor] The row to continue after.
 * @property {number} rowCount
 * @property {Date} now
 */

const MIN_CELL_SEARCH_RADIUS_KM = 10;

const FILTERS = {
  startFrom: instant => sql`rides.start_at >= ${instant}`,
  startBefore: instant => sql`rides.start_at < ${instant}`,
  minDistanceKm: (distanceKm, { units }) =>
    sql`rides.distance_km >= ${distanceKm - ROUNDING_MARGINS[units].km}`,
  maxDistanceKm: (distanceKm, { units }) =>
    sql`rides.distance_km < ${distanceKm + ROUNDING_MARGINS[units].km}`,
  minElevationGainM: (gainM, { units }) =>
    sql`rides.elevation_gain_m >= ${gainM - ROUNDING_MARGINS[units].m}`,
  maxElevationGainM: (gainM, { units }) =>
    sql`rides.elevation_gain_m < ${gainM + ROUNDING_MARGINS[units].m}`,
  minPaceKmh: buildMinPacePredicate,
  maxPaceKmh: buildMaxPacePredicate,
  routeId: routeId =>
    sql`rides.route_id IN (SELECT id FROM routes WHERE source_route_id = ${routeId})`,
  tags: tags => sql`rides.tags @> ${tags}`,
  welcomesBeginners: isTagged => sql`(rides.tags @> '{beginners}') = ${isTagged}`,
  bounds: buildBoundsPredicate,
  joinableByUserId: buildJoinablePredicate,
  scoreRange: buildScorePredicate,
  flatSpeedRange: ({ minKmh, maxKmh }) =>
    sql`rides.flat_pace_max_kmh >= ${minKmh} AND rides.flat_pace_min_kmh <= ${maxKmh}`,
  gridCells: buildCellPredicate,
  // Two forms of one condition: cells combine with the fit index, and bounds suit a small circle.
  radiusKm: (radiusKm, search) =>
    radiusKm < MIN_CELL_SEARCH_RADIUS_KM
      ? buildCirclePredicate(radiusKm, search)
      : sql`
          ${buildCellPredicate(listGridCells(search.origin, radiusKm))}
          AND ${buildDistanceKm(search.origin)} <= ${radiusKm}
        `,
  outerRadiusKm: buildCirclePredicate,
  innerRadiusKm: (radiusKm, { origin }) => sql`${buildDistanceKm(origin)} > ${radiusKm}`,
};

/** The band reaches `speedKmh`, and does not merely end at it. */
function buildMinPacePredicate(speedKmh, { units }) {
  const marginKmh = ROUNDING_MARGINS[units].km;
  return sql`
    rides.pace_max_kmh >= ${speedKmh - marginKmh}
    AND NOT (rides.pace_min_kmh < ${speedKmh - marginKmh} AND rides.pace_max_kmh < ${speedKmh + marginKmh})
  `;
}

/** The band reaches down to `speedKmh`, and does not merely start at it. */
function buildMaxPacePredicate(speedKmh, { units }) {
  const marginKmh = ROUNDING_MARGINS[units].km;
  return sql`
    rides.pace_min_kmh < ${speedKmh + marginKmh}
    AND NOT (rides.pace_min_kmh >= ${speedKmh - marginKmh} AND rides.pace_max_kmh >= ${speedKmh + marginKmh})
  `;
}

function buildCellPredicate(cells) {
  return sql`rides.grid_cell = ANY(${cells})`;
}

function buildCirclePredicate(radiusKm, { origin }) {
  return sql`
    ${buildBoundsPredicate(computeEnclosingBounds(origin, radiusKm))}
    AND ${buildDistanceKm(origin)} <= ${radiusKm}
  `;
}

function buildDistanceKm({ lat, lon }) {
  return sql`compute_distance_km(${lat}, ${lon}, rides.meet_lat, rides.meet_lon)`;
}

function buildBoundsPredicate(bounds) {
  const { south, west, north, east } = wrapBounds(bounds);
  const operator = west <= east ? sql`AND` : sql`OR`;
  return sql`
    rides.meet_lat BETWEEN ${south} AND ${north}
    AND (rides.meet_lon >= ${west} ${operator} rides.meet_lon <= ${east})
  `;
}

function buildJoinablePredicate(userId) {
  return sql`
    rides.joined_count < rides.capacity
    AND rides.id NOT IN (
      SELECT ride_id
      FROM ride_participants
      WHERE user_id = ${userId} AND (state = 'joined' OR removed_at IS NOT NULL)
    )
  `;
}

function buildScorePredicate({ minScore, maxScore }, { fitness }) {
  const rangePredicates = listRideRanges(fitness, minScore).map(
    ranges => sql`
      rides.pace_mid_kmh BETWEEN ${ranges.minSpeedKmh} AND ${ranges.maxSpeedKmh}
      AND rides.distance_km BETWEEN ${ranges.minDistanceKm} AND ${ranges.maxDistanceKm}
    `,
  );
  return sql`
    (${join(rangePredicates, ' OR ')})
    AND rides.day_of_week = ANY(${listRideDays(fitness, minScore)})
    AND fit.fit_score BETWEEN ${minScore} AND ${maxScore}
  `;
}

function buildFitSource(fitness) {
  if (!fitness) {
    return sql`(SELECT NULL::integer AS fit_score)`;
  }
  return sql`compute_fit(
    ${fitness.ftpProxySpeedKmh}, ${fitness.typicalDistanceKm}, ${fitness.preferredDays},
    rides.pace_mid_kmh, rides.distance_km, rides.day_of_week
  )`;
}

/** The first part of the sort key. Every order ascends, so a score is negated. */
function buildSortValue({ sort, filters, origin }) {
  return {
    date: sql`0`,
    beginners: filters.welcomesBeginners ? sql`0` : sql`1`,
    fit: sql`-fit.fit_score`,
    nearest: buildDistanceKm(origin),
  }[sort];
}

function buildCursorPredicate(search) {
  const { sortValue, startAt, id } = search.cursor;
  if (search.sort === 'date' || search.sort === 'beginners') {
    return sql`(rides.start_at, rides.id) > (${startAt}, ${id})`;
  }
  return sql`
    (${buildSortValue(search)}, rides.start_at, rides.id) > (${sortValue}::float8, ${startAt}, ${id})
  `;
}

function buildSearchPredicate(search) {
  const predicates = [
    sql`rides.is_listed AND rides.start_at > ${search.now}`,
    buildRideVisiblePredicate(search.userId),
    ...Object.entries(search.filters)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => FILTERS[name](value, search)),
    ...(search.cursor ? [buildCursorPredicate(search)] : []),
  ];
  return join(predicates, ' AND ');
}

/**
 * The visible rides still to start, with only the columns that paging, forecasts and pins need.
 * @param {object} database
 * @param {RideSearch} search
 */
export function listUpcomingRides(database, search) {
  return database.queryRows(sql`
    SELECT rides.id, rides.start_at, rides.meet_lat, rides.meet_lon, rides.route_id,
           rides.distance_km, rides.elevation_gain_m, rides.pace_min_kmh, rides.pace_max_kmh,
           rides.stops, ${RIDE_CELL_IDS} AS cell_ids, fit.fit_score,
           ${buildSortValue(search)} AS sort_value
    FROM rides
    CROSS JOIN ${buildFitSource(search.fitness)} AS fit
    WHERE ${buildSearchPredicate(search)}
    ORDER BY sort_value, rides.start_at, rides.id
    LIMIT ${search.rowCount}
  `);
}

/** The grid cells that hold a listed ride. */
export async function listOccupiedCells(database) {
  const rows = await database.queryRows(sql`SELECT DISTINCT grid_cell FROM rides WHERE is_listed`);
  return rows.map(row => row.gridCell);
}
