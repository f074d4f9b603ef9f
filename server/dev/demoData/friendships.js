import moment from 'moment-timezone';
import { deleteNotifications } from '../../src/repositories/notificationRepository.js';
import { blockRider } from '../../src/services/friends/blocks.js';
import { acceptFriendRequest, requestFriendship } from '../../src/services/friends/friendships.js';

// Each maps the key of a rider to the keys of the riders who asked them.
const ACCEPTED_REQUESTS = {
  regular: ['returning', 'us', ...[1, 2, 3, 4, 5, 6, 7, 9].map(number => `tokyo-${number}`)],
  returning: ['tokyo-2', 'tokyo-11', 'tokyo-14'],
  curator: ['tokyo-1', 'tokyo-3', 'tokyo-12'],
  us: ['tokyo-5', 'tokyo-15'],
  'tokyo-1': ['tokyo-2', 'tokyo-3'],
};
const PENDING_REQUESTS = {
  regular: ['tokyo-10', 'tokyo-21'],
  returning: ['tokyo-18'],
  'tokyo-20': ['regular'],
};

export async function seedFriendships(transaction, { riders, now }) {
  const getRiderId = key => riders.find(rider => rider.key === key).id;
  const listRequests = (requesterKeysByKey, sentAt) =>
    Object.entries(requesterKeysByKey).flatMap(([key, requesterKeys]) =>
      requesterKeys.map(requesterKey => ({
        userId: getRiderId(requesterKey),
        addresseeId: getRiderId(key),
        now: sentAt,
      })),
    );

  const acceptedAt = moment(now).subtract(80, 'days').toDate();
  for (const request of listRequests(ACCEPTED_REQUESTS, acceptedAt)) {
    const { id, addresseeId: userId } = await requestFriendship(transaction, request);
    await acceptFriendRequest(transaction, { friendshipId: id, userId, now: acceptedAt });
    await deleteNotifications(transaction, { subjectId: id });
  }
  for (const request of listRequests(PENDING_REQUESTS, moment(now).subtract(3, 'hours').toDate())) {
    await requestFriendship(transaction, request);
  }
  await blockRider(transaction, {
    userId: getRiderId('regular'),
    blockedId: getRiderId('osaka-13'),
    now: acceptedAt,
  });
}
