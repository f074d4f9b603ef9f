import { expect, it } from 'vitest';
import { removeMessage } from '../../src/services/chat/removeMessages.js';
import { createChat, createMessage } from '../factories/chats.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function getHomeRevision(rider) {
  return (await rider.get('/v1/home')).body.upcomingRides.items[0].chatRevision;
}

it('increases when a message is sent, and when it is removed', async () => {
  const { ride, organiser, participant } = await createChat();
  const revisions = [await getHomeRevision(participant)];

  const { id } = await createMessage(organiser, ride);
  revisions.push(await getHomeRevision(participant));
  await removeMessage(testServer.database, id);
  revisions.push(await getHomeRevision(participant));

  expect(revisions).toEqual([0, 1, 2]);
});

it('is null for a rider who has not joined', async () => {
  const { ride, organiser } = await createChat();
  await createMessage(organiser, ride);
  const viewer = await createRider();

  expect((await viewer.get(`/v1/rides/${ride.id}`)).body.chatRevision).toBeNull();
});
