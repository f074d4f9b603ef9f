import { getRideDayStartAt, hasRideFinished } from '../../domain/rideDay.js';
import { isJoinedState } from '../../domain/rideRoles.js';
import { countUnreadMessages } from '../../repositories/chatMessageRepository.js';
import { loadRideDetail } from '../rides/rideDetail.js';

/** The viewer's next joined ride, from the evening before it until its finish; otherwise null. */
export async function findRideDay(database, { viewer: { user, ownRides, now }, publicUrl }) {
  const nextRide = ownRides.find(
    ride => isJoinedState(ride.viewerState) && !hasRideFinished(ride, now),
  );
  if (!nextRide || now < getRideDayStartAt(nextRide)) {
    return null;
  }
  const [ride, unreadMessageCount] = await Promise.all([
    loadRideDetail(database, { rideId: nextRide.id, user, publicUrl, now }),
    countUnreadMessages(database, { rideId: nextRide.id, userId: user.id }),
  ]);
  return { ride, unreadMessageCount };
}
