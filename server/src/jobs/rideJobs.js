import { unlistStartedRides } from '../repositories/rideRepository.js';
import { deleteSeatAlertsOfStartedRides } from '../repositories/seatAlertRepository.js';
import { fillActivityCellIds, fillRouteCellIds } from '../services/matching/fillCellIds.js';
import { notifyMatchingRiders } from '../services/matching/notifyMatchingRiders.js';
import { continueSeries } from '../services/rides/continueSeries.js';
import { refreshNotifiedCount } from '../services/rides/estimateAudience.js';
import { storeExpectedPaces } from '../services/rides/expectedPaces.js';
import { remindOfWeatherCall } from '../services/rides/weatherCalls.js';

export const rideJobs = [
  {
    name: 'notifyMatchingRiders',
    run: ({ database, payload: { rideId }, now }) =>
      database.runTransaction(transaction => notifyMatchingRiders(transaction, { rideId, now })),
  },
  {
    name: 'refreshNotifiedCount',
    run: ({ database, payload: { rideId } }) =>
      database.runTransaction(transaction => refreshNotifiedCount(transaction, rideId)),
  },
  {
    name: 'continueSeries',
    run: ({ database, payload: { rideId }, now }) =>
      database.runTransaction(transaction => continueSeries(transaction, { rideId, now })),
  },
  {
    name: 'storeExpectedPaces',
    run: ({ database, payload: { rideId } }) =>
      database.runTransaction(transaction => storeExpectedPaces(transaction, rideId)),
  },
  {
    name: 'remindOfWeatherCall',
    run: ({ database, payload: { rideId }, now }) =>
      database.runTransaction(transaction => remindOfWeatherCall(transaction, { rideId, now })),
  },
  {
    name: 'fillRouteCellIds',
    run: ({ database, payload, now }) =>
      database.runTransaction(transaction => fillRouteCellIds(transaction, { ...payload, now })),
  },
  {
    name: 'fillActivityCellIds',
    run: ({ database, payload, now }) =>
      database.runTransaction(transaction => fillActivityCellIds(transaction, { ...payload, now })),
  },
  {
    name: 'unlistStartedRides',
    schedule: '20 * * * *',
    run: ({ database, now }) => unlistStartedRides(database, now),
  },
  {
    name: 'deleteExpiredSeatAlerts',
    schedule: '25 * * * *',
    run: ({ database, now }) => deleteSeatAlertsOfStartedRides(database, now),
  },
];
