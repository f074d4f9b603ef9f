import { createRecordedActivity } from './activities.js';
import { awardPoints, createPendingBattle, createRiderWithPoints } from './battles.js';
import { createMessage } from './chats.js';
import { createFriendship } from './relationships.js';
import { createRider } from './riders.js';
import { createRide } from './rides.js';
import { createRoute } from './routes.js';

/**
 * Gives `owner` one of each resource that only they, or they and a friend, may see.
 * `idsByCollection` maps a collection's path to those ids.
 */
export async function createPrivateResources(owner) {
  const friend = await createRiderWithPoints('Mika', 50);
  await awardPoints(owner, 50);
  const friendship = await createFriendship(owner, friend);
  const requester = await createRider();
  const friendRequest = await requester.post('/v1/friendships', { addresseeId: owner.id });
  const activity = await createRecordedActivity(owner);
  const route = await createRoute(owner);
  const ride = await createRide({
    organiser: owner,
    participants: [friend],
    visibility: 'friends',
  });
  const message = await createMessage(friend, ride);
  const battle = await createPendingBattle({ rivals: { creator: friend, opponent: owner } });

  const idsByCollection = {
    '/v1/activities': [activity.id],
    '/v1/battles': [battle.id],
    '/v1/friendships': [friendship.id, friendRequest.body.id],
    '/v1/rides': [ride.id],
    '/v1/routes': [route.id, ride.routeId],
  };
  return { friend, activity, route, ride, message, idsByCollection };
}
