import { describe, expect, it } from 'vitest';
import { removeMessage } from '../../src/services/chat/removeMessages.js';
import { createChat, createMessage } from '../factories/chats.js';
import { createRider } from '../factories/riders.js';
import { openPushSocket } from '../support/sockets.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function connectWithoutNotifications(rider) {
  await rider.patch('/v1/me', { pushToken: 'phone' });
  await rider.patch('/v1/me/notification-settings', { chat: false, rideUpdates: false });
  return openPushSocket(rider, 'phone');
}

function buildFrame(subjectType, subjectId) {
  return { type: 'changed', subjectType, subjectId };
}

describe('the push socket receives a `changed` frame', () => {
  it('for a chat message', async () => {
    const { ride, organiser, participant } = await createChat();
    const phone = await connectWithoutNotifications(participant);

    await createMessage(organiser, ride);

    expect(await phone.readFrame()).toEqual(buildFrame('chat', ride.id));
  });

  it('for a removed message', async () => {
    const { ride, organiser, participant } = await createChat();
    const phone = await connectWithoutNotifications(participant);
    const { id } = await createMessage(organiser, ride);
    await phone.readFrame();

    await removeMessage(testServer.database, id);

    expect(await phone.readFrame()).toEqual(buildFrame('chat', ride.id));
  });

  it.each([
    ['another rider joins', async ({ path }) => (await createRider()).post(`${path}/join`)],
    ['the rider leaves', ({ path, participant }) => participant.post(`${path}/leave`)],
    ['the title is edited', ({ path, organiser }) => organiser.patch(path, { title: 'New title' })],
    ['the ride is cancelled', ({ path, organiser }) => organiser.post(`${path}/cancel`)],
  ])('when %s', async (_description, changeRide) => {
    const chat = await createChat();
    const phone = await connectWithoutNotifications(chat.participant);

    await changeRide({ ...chat, path: `/v1/rides/${chat.ride.id}` });

    expect(await phone.readFrame()).toEqual(buildFrame('ride', chat.ride.id));
  });

  it("when the matching job has set an organiser's notifiedCount", async () => {
    const { ride, organiser } = await createChat();
    const phone = await connectWithoutNotifications(organiser);

    await runDueJobs();

    expect(await phone.readFrame()).toEqual(buildFrame('ride', ride.id));
  });

  it('for a cancelled friend request', async () => {
    const [requester, addressee] = [await createRider(), await createRider()];
    const phone = await connectWithoutNotifications(addressee);
    const { id } = (await requester.post('/v1/friendships', { addresseeId: addressee.id })).body;
    await phone.readFrame();

    await requester.post(`/v1/friendships/${id}/cancel`);

    expect(await phone.readFrame()).toEqual(buildFrame('friendship', id));
  });
});
