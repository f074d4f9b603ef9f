import { pick, toMerged } from 'es-toolkit';
import { computeDistanceM, decodePolyline } from '../../domain/geometry.js';
import { selectCover } from '../../domain/routeCovers.js';
import { mergeHighlights } from '../../domain/routeHighlights.js';
import { buildOverviewLine } from '../../domain/routeLine.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import {
  findCuratedRoute,
  lockCuratedRoute,
  markCuratedRouteDeleted,
  upsertCuratedContent,
} from '../../repositories/curatedRouteRepository.js';
import {
  insertRoute,
  updateRouteFacts,
  updateRouteLine,
} from '../../repositories/routeRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { CURATED_COUNTRY_CODE } from '../curatedRegion.js';
import { assertPossibleClimbing } from './assertPossibleClimbing.js';
import { presentRouteLine, resolveRouteSource } from './resolveRouteSource.js';
import { traceCuratedRoute } from './traceCuratedRoute.js';

const SAME_WAYPOINT_RADIUS_M = 1;
const TEXT_FIELDS = ['texts', 'highlights'];
const EMPTY_CONTENT = { isPublished: false, highlights: [], areas: [], tags: [], bestMonths: [] };

export async function getAdminRoute(database, routeId) {
  return requireRecord(await findCuratedRoute(database, routeId), 'ROUTE_NOT_FOUND');
}

export async function previewCuratedRouteTrace({ database, roadRouter }, { routeId, distanceKm }) {
  const route = await getAdminRoute(database, routeId);
  return presentRouteLine(await traceCuratedRoute({ database, roadRouter }, { route, distanceKm }));
}

export async function createCuratedRoute(
  { transaction, roadRouter, trackPool },
  { user, body, now },
) {
  assertAcceptableText(pick(body, TEXT_FIELDS));
  const line = await resolveCuratedLine(
    { database: transaction, roadRouter, trackPool },
    { userId: user.id, source: body.line, previousWaypoints: [] },
  );
  assertPossibleClimbing(selectTotals(line, body));
  const content = { ...body, isEdited: true, checkedAt: body.isChecked ? now : null };
  return insertCuratedRoute(transaction, { content, line, now });
}

export async function editCuratedRoute(
  { transaction, roadRouter, trackPool },
  { routeId, user, changes, now },
) {
  const route = requireRecord(await lockCuratedRoute(transaction, routeId), 'ROUTE_NOT_FOUND');
  if (changes.expectedLineHash && changes.expectedLineHash !== route.lineHash) {
    throw new HttpError(409, 'ROUTE_LINE_CHANGED');
  }
  assertAcceptableText(pick(changes, TEXT_FIELDS), pick(route, TEXT_FIELDS));
  const line = await resolveChangedLine(
    { database: transaction, roadRouter, trackPool },
    { userId: user.id, route, changes },
  );
  // A new line keeps published totals, and discards those measured on the previous line.
  const enteredTotals = line && !route.isOverview ? changes : { ...route, ...changes };
  const totals = selectTotals(line ?? route, enteredTotals);
  assertPossibleClimbing(totals);
  const isRemeasured = line || totals.distanceKm !== route.distanceKm;
  const highlights = mergeHighlights(changes.highlights ?? route.highlights, {
    route,
    newLine: isRemeasured && { ...(line ?? route), ...totals },
  });
  const checkedAt = selectCheckedAt({ route, line, isChecked: changes.isChecked, now });
  const texts = toMerged(route.texts, changes.texts ?? {});
  const content = { ...route, ...changes, ...totals, texts, highlights, checkedAt, isEdited: true };
  return updateCuratedRoute(transaction, { content, line });
}

export async function deleteCuratedRoute(transaction, { routeId, now }) {
  requireRecord(await lockCuratedRoute(transaction, routeId), 'ROUTE_NOT_FOUND');
  await markCuratedRouteDeleted(transaction, { routeId, now });
}

export async function insertCuratedRoute(transaction, { content, line, now }) {
  const { id } = await insertRoute(transaction, {
    ...line,
    ...selectTotals(line, content),
    ownerId: null,
    curated: true,
    name: content.texts.en.name,
    cover: selectCover(content),
    difficulty: content.difficulty,
    regionCountry: CURATED_COUNTRY_CODE,
    createdAt: now,
  });
  return storeContent(transaction, { ...EMPTY_CONTENT, ...content, id }, line);
}

/** Stores `content` as the route `content.id`, and replaces its line when `line` is given. */
export async function updateCuratedRoute(transaction, { content, line }) {
  if (line) {
    await updateRouteLine(transaction, { routeId: content.id, line });
  }
  await updateRouteFacts(transaction, {
    ...content,
    ...selectTotals(line ?? content, content),
    name: content.texts.en.name,
    cover: selectCover(content),
  });
  return storeContent(transaction, content, line ?? content);
}

async function storeContent(transaction, content, line) {
  const [start] = decodePolyline(line.polyline);
  await upsertCuratedContent(transaction, { ...content, start });
  return findCuratedRoute(transaction, content.id);
}

/** Each total is measured where the line allows it, and is otherwise the entered one. */
function selectTotals(line, { distanceKm = line.distanceKm, elevationGainM = null }) {
  const isClimbingMeasured = !line.isOverview && line.elevationProfile !== null;
  return {
    distanceKm: line.isOverview ? distanceKm : line.distanceKm,
    elevationGainM: isClimbingMeasured ? line.elevationGainM : elevationGainM,
  };
}

function selectCheckedAt({ route, line, isChecked, now }) {
  if (isChecked !== undefined) {
    return isChecked ? now : null;
  }
  return line ? null : route.checkedAt;
}

/** Resolves to the line that `changes` gives to `route`, or to null if it keeps its own. */
async function resolveChangedLine(dependencies, { userId, route, changes }) {
  const { line: source, shouldTrace, distanceKm } = changes;
  if (source) {
    const previousWaypoints = route.waypoints;
    return resolveCuratedLine(dependencies, { userId, source, previousWaypoints });
  }
  return shouldTrace ? traceCuratedRoute(dependencies, { route, distanceKm }) : null;
}

/** A drawn line is an exact track only when every leg follows roads. */
async function resolveCuratedLine(dependencies, { userId, source, previousWaypoints }) {
  const line = await resolveRouteSource(dependencies, { userId, source });
  if (!source.waypoints || line.straightRanges.length === 0) {
    return line;
  }
  // A waypoint that has not moved keeps its names and its elevation.
  const findPreviousWaypoint = waypoint =>
    previousWaypoints.find(
      previous => computeDistanceM(previous, waypoint) < SAME_WAYPOINT_RADIUS_M,
    );
  return buildOverviewLine(
    source.waypoints.map(waypoint => findPreviousWaypoint(waypoint) ?? waypoint),
  );
}
