import { describe, expect, it } from 'vitest';
import { createActivity } from '../factories/activities.js';
import { createPendingBattle } from '../factories/battles.js';
import { createChallenge } from '../factories/challenges.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { getTimeFromNow } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function createRiderWithEverySection() {
  const { opponent: rider } = await createPendingBattle();
  await createActivity(rider, { startedAt: getTimeFromNow({ days: -5 }) });
  await createActiveRider();
  await createChallenge();
  await createRide({ inviteeIds: [rider.id] });
  await createRide({ participants: [rider], startAt: getTimeFromNow({ days: 9 }) });
  return rider;
}

describe('GET /v1/home', () => {
  it.each([
    ['recommendations', '/v1/recommendations', { sort: 'verdict' }],
    ['upcomingRides', '/v1/me/rides', { section: 'upcoming' }],
    ['invitedRides', '/v1/me/rides', { section: 'invited' }],
    ['pendingBattles', '/v1/battles', { section: 'pending' }],
    ['challenges', '/v1/challenges', {}],
    ['similarRiders', '/v1/similar-riders', { limit: 2 }],
  ])('returns as %s the response of %s', async (field, path, query) => {
    const rider = await createRiderWithEverySection();

    const { body: home } = await rider.get('/v1/home');

    expect(home[field].items).toHaveLength(1);
    expect(home[field]).toEqual((await rider.get(path, query)).body);
  });
});
