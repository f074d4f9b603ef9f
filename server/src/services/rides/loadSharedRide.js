import { findRouteDetail } from '../../repositories/routeRepository.js';
import { findSharedRide } from '../../repositories/sharedRideRepository.js';
import { shareTokenSchema } from '../../schemas/shareSchemas.js';

/** Resolves to the ride with its `route`, or to null for a malformed, unknown or revoked token. */
export async function loadSharedRide(database, shareToken) {
  if (!shareTokenSchema.safeParse(shareToken).success) {
    return null;
  }
  const ride = await findSharedRide(database, shareToken);
  return ride && { ...ride, route: await findRouteDetail(database, ride.routeId) };
}
