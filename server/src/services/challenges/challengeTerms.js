import { round } from 'es-toolkit';
import { REQUIRED_COVERAGE_PERCENT, VALUE_DECIMAL_COUNT } from '../../domain/challengeRules.js';
import { HttpError } from '../../HttpError.js';
import { findPublishedRoute } from '../../repositories/curatedRouteRepository.js';
import { insertRouteCopy } from '../../repositories/routeRepository.js';

/** Resolves to null unless the curated route is published and is an exact track. */
export async function findChallengeRoute(database, routeId) {
  const route = await findPublishedRoute(database, routeId);
  return route?.isOverview ? null : route;
}

/** Validates `input`, and resolves to its `metric`, `target`, `difficulty` and `routeCopyId`. */
export async function resolveChallengeTerms(transaction, { input, now }) {
  if (input.kind !== 'route') {
    return resolveMetricTerms(input);
  }
  const route = await findChallengeRoute(transaction, input.routeId);
  if (!route) {
    throw new HttpError(422, 'CHALLENGE_ROUTE_INVALID', { field: 'routeId' });
  }
  const routeCopy = await insertRouteCopy(transaction, { route, ownerId: null, now });
  return {
    metric: 'distance',
    target: REQUIRED_COVERAGE_PERCENT,
    difficulty: route.difficulty,
    routeCopyId: routeCopy.id,
  };
}

function resolveMetricTerms({ kind, metric, target, difficulty = 1 }) {
  if (!metric || !target) {
    throw new HttpError(422, 'CHALLENGE_TARGET_REQUIRED', { field: metric ? 'target' : 'metric' });
  }
  if (metric === 'rides' && kind === 'sprint') {
    throw new HttpError(422, 'SPRINT_METRIC_INVALID', { field: 'metric' });
  }
  if (metric === 'rides' && !Number.isInteger(target)) {
    throw new HttpError(422, 'RIDE_COUNT_NOT_INTEGER', { field: 'target' });
  }
  return { metric, target: round(target, VALUE_DECIMAL_COUNT), difficulty, routeCopyId: null };
}
