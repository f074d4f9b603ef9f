import { listNextOrganisedRides } from '../../repositories/organiserRepository.js';
import { loadViewer } from './loadViewer.js';
import { presentRides } from './presentRide.js';

/** The summaries of `listNextOrganisedRides`, as `user` is shown them. */
export async function listNextRides(database, { user, now, ...query }) {
  const rides = await listNextOrganisedRides(database, { ...query, userId: user.id, now });
  if (rides.length === 0) {
    return [];
  }
  return presentRides(database, rides, await loadViewer(database, { user, now }));
}
