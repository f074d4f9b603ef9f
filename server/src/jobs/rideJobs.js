import { unlistStartedRides } from '../repositories/rideRepository.js';
import { notifyMatchingRiders } from '../services/matching/notifyMatchingRiders.js';

export const rideJobs = [
  {
    name: 'notifyMatchingRiders',
    run: ({ database, payload: { rideId }, now }) =>
      database.runTransaction(transaction => notifyMatchingRiders(transaction, { rideId, now })),
  },
  {
    name: 'unlistStartedRides',
    schedule: '20 * * * *',
    run: ({ database, now }) => unlistStartedRides(database, now),
  },
];
