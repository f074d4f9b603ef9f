import { listNextOrganisedRides } from '../../repositories/organiserRepository.js';
import { loadViewer } from './loadViewer.js';
import { presentRides } from './presentRide.js';

/** The summaries of the organiser's next `rowCount` rides that `user` may see. */
export async function listNextRides(database, { organiserId, user, rowCount, now }) {
  const userId = user.id;
  const rides = await listNextOrganisedRides(database, { organiserId, userId, rowCount, now });
  if (rides.length === 0) {
    return [];
  }
  return presentRides(database, rides, await loadViewer(database, { user, now }));
}
