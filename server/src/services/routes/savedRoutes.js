import { omit, pick } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { isClimbingFromRoads } from '../../domain/routeClimbing.js';
import { estimateDifficulty } from '../../domain/routeLine.js';
import { classifyShape } from '../../domain/routeShape.js';
import { subtractDays } from '../../domain/units.js';
import { HttpError, requireRecord } from '../../HttpError.js';
import {
  deleteDraftRoutesBefore,
  deleteRoute,
  insertRoute,
  listSavedRouteRows,
  lockSavedRoute,
  updateRouteFacts,
} from '../../repositories/routeRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { assertPossibleClimbing } from './assertPossibleClimbing.js';
import { presentRouteLine, resolveRouteSource } from './resolveRouteSource.js';

const DRAFT_RETENTION_DAYS = 90;

export async function previewRouteSource(dependencies, { userId, source }) {
  const line = await resolveRouteSource(dependencies, { userId, source });
  return presentRouteLine(line);
}

/** `roadRouter` is needed only when `body` has waypoints, and `trackPool` for an activity. */
export async function saveRoute({ transaction, roadRouter, trackPool }, { user, body, now }) {
  if (!body.isDraft) {
    assertAcceptableText({ name: body.name });
  }
  await assertWithinQuota(transaction, QUOTAS.routes, { userId: user.id });
  const line = await resolveRouteSource(
    { database: transaction, roadRouter, trackPool },
    { userId: user.id, source: body },
  );
  const isClimbingEntered = body.isClimbingCorrected || line.elevationGainM === null;
  const elevationGainM = isClimbingEntered ? (body.elevationGainM ?? null) : line.elevationGainM;
  if (isClimbingEntered) {
    assertPossibleClimbing({ ...line, elevationGainM });
  }
  return insertRoute(transaction, {
    ...line,
    ownerId: user.id,
    curated: false,
    isDraft: body.isDraft,
    name: body.name,
    elevationGainM,
    difficulty: estimateDifficulty({ distanceKm: line.distanceKm, elevationGainM }),
    regionCountry: user.countryCode,
    createdAt: now,
  });
}

export async function listSavedRoutes(database, { userId, cursor, limit }) {
  const rows = await listSavedRouteRows(database, { userId, cursor, rowCount: limit + 1 });
  return buildPage(rows, {
    limit,
    getCursor: row => pick(row, ['createdAt', 'id']),
    presentRow: row => ({ ...omit(row, ['createdAt']), shape: classifyShape(row) }),
  });
}

export async function updateSavedRoute(transaction, { routeId, userId, changes }) {
  const route = await lockOwnRoute(transaction, { routeId, userId });
  assertAcceptableText({ name: changes.name }, { name: route.name });
  const changedRoute = { ...route, ...changes };
  if (changes.elevationGainM !== undefined) {
    if (isClimbingFromRoads(route)) {
      throw new HttpError(409, 'ROUTE_CLIMBING_IS_MEASURED', { field: 'elevationGainM' });
    }
    assertPossibleClimbing(changedRoute);
  }
  return updateRouteFacts(transaction, {
    ...changedRoute,
    difficulty: estimateDifficulty(changedRoute),
  });
}

export async function deleteSavedRoute(transaction, { routeId, userId }) {
  await lockOwnRoute(transaction, { routeId, userId });
  await deleteRoute(transaction, routeId);
}

export function deleteExpiredDraftRoutes({ database, now }) {
  return deleteDraftRoutesBefore(database, subtractDays(now, DRAFT_RETENTION_DAYS));
}

async function lockOwnRoute(transaction, { routeId, userId }) {
  return requireRecord(await lockSavedRoute(transaction, { routeId, userId }), 'ROUTE_NOT_FOUND');
}
