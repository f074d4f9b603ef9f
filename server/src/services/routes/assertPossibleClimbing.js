import { hasImpossibleClimbing } from '../../domain/routeClimbing.js';
import { HttpError } from '../../HttpError.js';

export function assertPossibleClimbing({ distanceKm, elevationGainM }) {
  if (hasImpossibleClimbing({ distanceKm, elevationGainM })) {
    throw new HttpError(422, 'ROUTE_CLIMBING_IMPOSSIBLE', { field: 'elevationGainM' });
  }
}
