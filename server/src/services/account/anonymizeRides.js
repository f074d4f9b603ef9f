import { encodePolyline } from '../../domain/geometry.js';
import {
  anonymizeOrganisedRides,
  deleteInactiveParticipants,
  eraseRouteLine,
  listUncuratedRides,
} from '../../repositories/accountRepository.js';

/** Restricts a deleted organiser's rides to their riders, and erases each line that is not curated. */
export async function anonymizeRides(transaction, { organiserId, now }) {
  await anonymizeOrganisedRides(transaction, organiserId);
  await deleteInactiveParticipants(transaction, { organiserId, now });
  for (const { routeId, meetLat, meetLon } of await listUncuratedRides(transaction, organiserId)) {
    // Every reader of a line expects at least two points.
    const meetingPoint = { lat: meetLat, lon: meetLon };
    const polyline = encodePolyline([meetingPoint, meetingPoint]);
    await eraseRouteLine(transaction, { routeId, polyline });
  }
}
