import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { runIdempotentWrite } from '../../src/services/idempotency.js';
import { createChat, createMessage } from '../factories/chats.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { advanceTime, setTime } from '../support/clock.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

it("leaves nothing of the rider's own concurrent writes", async () => {
  const rider = await createRider();
  const coordinates = buildNorthboundCoordinates({ distanceKm: 5 });
  const sendWrites = () =>
    range(10).flatMap(() => [
      rider.post('/v1/routes', { name: 'Zephyrine', coordinates }),
      rider.patch('/v1/me', { displayName: 'Zephyrine' }),
    ]);

  const responses = await Promise.all([...sendWrites(), rider.delete('/v1/me'), ...sendWrites()]);

  expect(responses.filter(({ ok, status }) => !ok && status !== 401)).toHaveLength(0);
  expect(await listTablesContaining('Zephyrine')).toEqual([]);
});

it('refuses a chat message that a socket received before it closed', async () => {
  const { ride, participant } = await createChat();
  setTime(new Date(ride.startAt));
  await participant.delete('/v1/me');

  await expect(createMessage(participant, ride)).rejects.toMatchObject({ status: 401 });
});

it('deletes once when asked twice at the same time', async () => {
  const rider = await createRider();

  const responses = await Promise.all([rider.delete('/v1/me'), rider.delete('/v1/me')]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 401]);
});

it("does not deadlock when riders on each other's rides delete while others join", async () => {
  const organisers = await Promise.all(range(5).map(() => createRider()));
  const newcomers = await Promise.all(range(3).map(() => createRider()));
  const rides = [];
  for (const organiser of organisers) {
    const participants = organisers.filter(rider => rider !== organiser);
    rides.push(await createRide({ organiser, participants }));
  }

  const responses = await Promise.all(
    rides.flatMap(ride => [
      ride.organiser.delete('/v1/me'),
      ...newcomers.map(rider => rider.post(`/v1/rides/${ride.id}/join`)),
    ]),
  );

  expect(responses.map(({ status }) => status)).not.toContain(500);
});

it("erases, a minute later, a name that another rider's request had already read", async () => {
  const rider = await createRider({ displayName: 'Zephyrine' });
  const write = { userId: (await createRider()).id, key: 'key-1', request: {}, now: new Date() };
  await runIdempotentWrite(testServer.database, write, async () => {
    await rider.delete('/v1/me');
    return { userId: rider.id, displayName: 'Zephyrine' };
  });

  advanceTime({ minutes: 1 });
  await runDueJobs();

  expect(await listTablesContaining('Zephyrine')).toEqual([]);
});
