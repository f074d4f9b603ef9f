import moment from 'moment-timezone';
import { inviteRiders } from '../../src/services/rides/inviteRiders.js';
import { declineInvitation } from '../../src/services/rides/participation.js';
import { requestSeatAlert } from '../../src/services/rides/seatAlerts.js';
import { findDemoRide, repeatDemoRide } from './repeatDemoRide.js';

const PARTICIPANT_KEYS = ['tokyo-1', 'tokyo-2', 'tokyo-5'];
const WAITING_KEYS = ['tokyo-4', 'tokyo-6'];
const DECLINED_KEY = 'tokyo-3';

/** The regular login leads a full weekly ride, with waiting riders and a declined invitation. */
export async function seedFullWeeklyRide(transaction, { riders, now }) {
  const findRider = key => riders.find(rider => rider.key === key);
  const organiser = findRider('regular');
  const ride = await findDemoRide(transaction, { title: 'Onekan before work', now });
  const rideId = await repeatDemoRide(transaction, {
    ride,
    organiser,
    participants: PARTICIPANT_KEYS.map(findRider),
    title: 'Thursday hills club',
    startAt: moment(ride.startAt).add(8, 'days').toDate(),
    capacity: PARTICIPANT_KEYS.length + 1,
    isWeekly: true,
  });

  const declinedId = findRider(DECLINED_KEY).id;
  await inviteRiders(transaction, { rideId, userId: organiser.id, inviteeIds: [declinedId], now });
  await declineInvitation(transaction, { rideId, userId: declinedId, now });
  for (const { id: userId } of WAITING_KEYS.map(findRider)) {
    await requestSeatAlert(transaction, { rideId, userId, now });
  }
}
