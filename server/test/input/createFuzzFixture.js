import { createPendingBattle } from '../factories/battles.js';
import { createChallenge, createRouteChallenge } from '../factories/challenges.js';
import { createPhoto } from '../factories/photos.js';
import { createPrivateResources } from '../factories/privateResources.js';
import { postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';

async function createFinishedRide(fields) {
  advanceTime({ days: -3 });
  const ride = await createRide(fields);
  advanceTime({ days: 3 });
  return ride;
}

/** A curator who has a part in every feature, and the real ids that each path and field can take. */
export async function createFuzzFixture() {
  const client = await createCurator();
  const challenges = [await createChallenge({ target: 10 }), await createRouteChallenge()];
  const { friend, activity, route, ride, message, idsByCollection } =
    await createPrivateResources(client);
  const ownBattle = await createPendingBattle({
    rivals: { creator: client, opponent: friend },
    stake: 1,
  });
  const joinedRide = await createRide({ organiser: friend, participants: [client] });
  const finishedRide = await createFinishedRide({ organiser: friend, participants: [client] });
  const invitedRide = await createRide({
    organiser: friend,
    inviteeIds: [client.id],
    meetLat: 0,
    meetLon: 0,
  });
  const stranger = await createActiveRider({ settings: { travelRadiusKm: 1000 } });
  const suspendedRider = await createRider();
  await resolveNewReport(friend, 'rider', suspendedRider, 'suspended');
  const { body: report } = await postReport(stranger, 'ride', joinedRide);

  const challengeIds = challenges.map(challenge => challenge.id);
  const curatedRouteIds = [challenges[1].routeId];
  const riderIds = [friend.id, stranger.id, suspendedRider.id, client.id];
  const rideIds = [ride.id, joinedRide.id, invitedRide.id, finishedRide.id];
  return {
    client,
    idsByCollection: {
      ...idsByCollection,
      '/v1/admin/challenges': challengeIds,
      '/v1/admin/curated-routes': curatedRouteIds,
      '/v1/admin/reports': [report.id],
      '/v1/admin/suspended-riders': riderIds,
      '/v1/battles': [...idsByCollection['/v1/battles'], ownBattle.id],
      '/v1/blocked-riders': riderIds,
      '/v1/challenges': challengeIds,
      '/v1/curated-routes': curatedRouteIds,
      '/v1/photos': [await createPhoto(stranger)],
      '/v1/riders': riderIds,
      '/v1/rides': rideIds,
    },
    idsByField: {
      activityId: [activity.id],
      addresseeId: riderIds,
      inviteeIds: [[stranger.id], [friend.id, friend.id, client.id], riderIds],
      opponentId: [friend.id, client.id],
      rideId: rideIds,
      routeId: [route.id, joinedRide.routeId, ...curatedRouteIds],
      subjectId: [friend.id, joinedRide.id, message.id],
      token: [joinedRide.shareUrl.split('/').at(-1)],
      userId: riderIds,
    },
  };
}
