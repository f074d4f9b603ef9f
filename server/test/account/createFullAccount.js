import { expect } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { awardPoints, buildBattleBody, createRiderWithPoints } from '../factories/battles.js';
import { createChallenge } from '../factories/challenges.js';
import { createMessage } from '../factories/chats.js';
import { createPhoto } from '../factories/photos.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createRide } from '../factories/rides.js';
import { createCuratedRoute } from '../factories/routes.js';
import { anonymousClient } from '../support/apiClient.js';
import { advanceTime, getTimeFromNow } from '../support/clock.js';

async function postSuccessfully(rider, path, body) {
  const response = await rider.post(path, body);
  expect(response.ok, `POST ${path}: ${response.text}`).toBe(true);
  return response.body;
}

async function addBattles(rider, friend) {
  const friendship = await postSuccessfully(friend, '/v1/friendships', { addresseeId: rider.id });
  await postSuccessfully(rider, `/v1/friendships/${friendship.id}/accept`);
  const activeBattle = await postSuccessfully(
    friend,
    '/v1/battles',
    buildBattleBody(rider, { stake: 10 }),
  );
  await postSuccessfully(rider, `/v1/battles/${activeBattle.id}/accept`);
  await postSuccessfully(
    friend,
    '/v1/battles',
    buildBattleBody(rider, { stake: 30, metric: 'time' }),
  );
  return activeBattle;
}

async function addActivities(rider, friend) {
  await createChallenge({ target: 10 });
  const startedAt = new Date();
  advanceTime({ hours: 2 });
  const { id } = await postSuccessfully(rider, '/v1/activities', buildRecordingBody({ startedAt }));
  await postSuccessfully(friend, '/v1/activities', {
    source: 'manual',
    startedAt,
    distanceKm: 5,
    movingTimeS: 900,
    elevationGainM: 0,
  });
  return (await rider.get(`/v1/activities/${id}`)).body;
}

async function addOrganisedRide(rider, friend, fields) {
  const route = await postSuccessfully(rider, '/v1/routes', {
    name: "Zephyrine's loop",
    coordinates: [
      { lat: 35.6, lon: 139.6 },
      { lat: 35.9, lon: 139.6 },
    ],
  });
  const ride = await postSuccessfully(
    rider,
    '/v1/rides',
    buildRideBody({ routeId: route.id, description: 'Ask for Zephyrine', ...fields }),
  );
  await postSuccessfully(friend, `/v1/rides/${ride.id}/join`);
  return ride;
}

async function addInvitationAndSeatAlert(rider) {
  const fullRide = await createRide({
    participants: [await createRider()],
    capacity: 2,
    inviteeIds: [rider.id],
  });
  await rider.put(`/v1/rides/${fullRide.id}/seat-alert`);
}

async function addReportsAndBlock(rider, friend, message) {
  const reports = [
    [friend, { subjectType: 'rider', subjectId: rider.id }],
    [friend, { subjectType: 'photo', subjectId: rider.id }],
    [friend, { subjectType: 'introduction', subjectId: rider.id }],
    [friend, { subjectType: 'message', subjectId: message.id }],
    [rider, { subjectType: 'rider', subjectId: friend.id, comment: 'From Zephyrine' }],
  ];
  for (const [reporter, fields] of reports) {
    await postSuccessfully(reporter, '/v1/reports', { reason: 'spam', ...fields });
  }
  await rider.put(`/v1/blocked-riders/${(await createRider()).id}`);
}

/**
 * Zephyrine uses every feature, with her friend Mika. Mika began with 50 points, and has staked 10
 * on an active battle, which Zephyrine leads by 11.1 km to 5, and 30 on a pending one.
 */
export async function createFullAccount() {
  const rider = await createRider({
    displayName: 'Zephyrine',
    homeTown: { name: 'Kunitachi', lat: 35.683891, lon: 139.441391 },
    introduction: 'Two spare tubes',
    pushToken: 'push-token-1',
  });
  await createPhoto(rider);
  await awardPoints(rider, 50);
  const friend = await createRiderWithPoints('Mika', 50);
  await postSuccessfully(anonymousClient, '/v1/auth/email-codes', { email: rider.email });
  await rider.patch('/v1/me/notification-settings', { challenges: false, rideMatchMail: true });
  await rider.put(`/v1/curated-routes/${(await createCuratedRoute()).id}/bookmark`);

  const activeBattle = await addBattles(rider, friend);
  const pastRide = await addOrganisedRide(rider, friend, { startAt: getTimeFromNow({ hours: 1 }) });
  const activity = await addActivities(rider, friend);
  const recordedRoute = await postSuccessfully(rider, '/v1/routes', {
    name: 'Commute',
    activityId: activity.id,
  });
  await postSuccessfully(rider, `/v1/routes/${recordedRoute.id}/variants`, {
    isReversed: true,
    isOutAndBack: false,
  });
  const futureRide = await addOrganisedRide(rider, friend, {
    startAt: getTimeFromNow({ days: 3 }),
    isWeekly: true,
  });
  await postSuccessfully(rider, `/v1/rides/${futureRide.id}/announcements`, {
    text: 'Zephyrine brings a pump',
  });
  const cancelledRide = await addOrganisedRide(rider, friend, {
    startAt: getTimeFromNow({ days: 4 }),
  });
  await postSuccessfully(rider, `/v1/rides/${cancelledRide.id}/cancel`, {
    reason: 'Zephyrine is ill',
  });
  const friendRide = await createRide({ organiser: friend, participants: [rider], capacity: 2 });
  await createMessage(friend, friendRide, 'See you there');
  const message = await createMessage(rider, friendRide, 'My gate code is tangerine');
  await addReportsAndBlock(rider, friend, message);
  await addInvitationAndSeatAlert(rider);

  return { rider, friend, activeBattle, activity, recordedRoute, pastRide, futureRide, friendRide };
}
