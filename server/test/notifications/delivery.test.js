import { describe, expect, it, vi } from 'vitest';
import { createChat, createMessage } from '../factories/chats.js';
import { openPushSocket } from '../support/sockets.js';
import { retryFailedJobs, runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function registerDevice(rider, pushToken) {
  await rider.patch('/v1/me', { pushToken });
  return openPushSocket(rider, pushToken);
}

describe('the push socket', () => {
  it('receives a new notification as the inbox lists it', async () => {
    const { ride, organiser, participant } = await createChat();
    const phone = await registerDevice(participant, 'phone');

    await createMessage(organiser, ride);

    const [item] = (await participant.get('/v1/notifications')).body.items;
    expect(await phone.readFrame()).toEqual({ type: 'notification', ...item });
  });

  it("receives nothing while the profile's pushToken names another device", async () => {
    const { ride, organiser, participant } = await createChat();
    const phone = await registerDevice(participant, 'phone');
    const tablet = await registerDevice(participant, 'tablet');
    await createMessage(organiser, ride, 'For the tablet');
    await tablet.readFrame();

    await participant.patch('/v1/me', { pushToken: 'phone' });
    await createMessage(organiser, ride, 'For the phone');

    expect((await phone.readFrame()).body).toBe('Kenji: For the phone');
  });

  it('receives nothing that is meant for another rider with the same pushToken', async () => {
    const { ride, organiser, participant } = await createChat();
    const organiserPhone = await registerDevice(organiser, 'shared');
    const participantPhone = await registerDevice(participant, 'shared');
    await createMessage(organiser, ride, 'For Mika');
    await participantPhone.readFrame();

    await createMessage(participant, ride, 'For Kenji');

    expect((await organiserPhone.readFrame()).body).toBe('Mika: For Kenji');
  });
});

describe('mail', () => {
  it('is not sent for a chat message', async () => {
    const { ride, organiser } = await createChat();
    await createMessage(organiser, ride);

    await runDueJobs();

    expect(testServer.sentMail).toEqual([]);
  });

  it('about a cancellation is retried after the mail server fails', async () => {
    const { ride, organiser, participant } = await createChat({ title: 'Miura coast loop' });
    const { mailer, logger } = testServer.dependencies;
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));
    vi.spyOn(logger, 'error').mockReturnValue();
    await organiser.post(`/v1/rides/${ride.id}/cancel`);
    await runDueJobs();

    await retryFailedJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: participant.email, text: expect.stringContaining('Miura coast loop') },
    ]);
  });
});
