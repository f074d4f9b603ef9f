import { lockFutureRides } from '../../repositories/rideRepository.js';
import { deleteSeatAlertsOfRider } from '../../repositories/seatAlertRepository.js';
import { cancelFutureRides } from './cancelRide.js';
import { leaveFutureRides } from './participation.js';
import { endOrganisedSeries } from './rideSeries.js';

/** For a deleted or suspended account: cancels its future rides, and leaves those of others. */
export async function withdrawFromFutureRides(transaction, { userId, now }) {
  // Organised and joined rides are locked together, so that they are all locked in id order.
  await lockFutureRides(transaction, { userId, now });
  await cancelFutureRides(transaction, { organiserId: userId, now });
  await endOrganisedSeries(transaction, { organiserId: userId, now });
  await deleteSeatAlertsOfRider(transaction, userId);
  await leaveFutureRides(transaction, { userId, now });
}
