import { pick } from 'es-toolkit';
import { estimateDifficulty, getDistanceErrorCode } from '../../domain/routeLine.js';
import { buildVariantLine } from '../../domain/routeVariants.js';
import { HttpError } from '../../HttpError.js';
import { findRouteElevations, insertRoute } from '../../repositories/routeRepository.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { loadVisibleRoute } from './routeAccess.js';

const INHERITED_FIELDS = ['name', 'cover', 'regionCountry', 'hasOsmData', 'hasOneWayRoads'];

/** Stores a reversed or out-and-back form of a visible route, as a draft for the rider's ride. */
export async function createRouteVariant(transaction, { routeId, user, options, now }) {
  const route = await loadVisibleRoute(transaction, { routeId, user });
  await assertWithinQuota(transaction, QUOTAS.routes, { userId: user.id });
  const line = buildVariantLine(route, await findRouteElevations(transaction, routeId), options);
  const errorCode = getDistanceErrorCode(line.distanceKm);
  if (errorCode) {
    throw new HttpError(422, errorCode);
  }
  return insertRoute(transaction, {
    ...line,
    ...pick(route, INHERITED_FIELDS),
    ownerId: user.id,
    curated: false,
    difficulty: estimateDifficulty(line),
    sourceRouteId: route.sourceRouteId ?? routeId,
    variant: { baseRouteId: routeId, ...options },
    hasReversedParts: true,
    isCopy: true,
    isDraft: true,
    createdAt: now,
  });
}
