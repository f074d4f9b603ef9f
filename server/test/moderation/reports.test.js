import { describe, expect, it } from 'vitest';
import { createChat, createMessage } from '../factories/chats.js';
import { createBlock } from '../factories/relationships.js';
import { listReports, postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { createRide, createRiders } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { runScheduledJob, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('reporting', () => {
  it('queues a message with its text, sender and reporter', async () => {
    const { ride, organiser, participant } = await createChat();
    const message = await createMessage(organiser, ride, 'Buy my wheels');

    await postReport(participant, 'message', message, { comment: 'Again' });

    expect(await listReports()).toMatchObject([
      { content: 'Buy my wheels', authorName: 'Kenji', reporterName: 'Mika', comment: 'Again' },
    ]);
  });

  it('keeps the text of a ride that is edited afterwards', async () => {
    const ride = await createRide({ title: 'Rude title', description: 'Rude text' });
    await postReport(await createRider(), 'ride', ride);

    await ride.organiser.patch(`/v1/rides/${ride.id}`, { title: 'Polite title' });

    expect(await listReports()).toMatchObject([
      { content: 'Rude title\nTokyo Station\nRude text' },
    ]);
  });

  it("amends the reporter's open report instead of adding one", async () => {
    const [reporter, other] = await createRiders(2);
    await postReport(reporter, 'rider', other, { comment: 'Details' });

    await postReport(reporter, 'rider', other, { reason: 'harassment' });

    expect(await listReports()).toMatchObject([{ reason: 'harassment', comment: 'Details' }]);
  });

  it('accepts a report of a rider who has blocked the reporter', async () => {
    const [reporter, other] = await createRiders(2);
    await createBlock(other, reporter);

    expect((await postReport(reporter, 'rider', other)).status).toBe(201);
  });

  it('answers 404 for a ride that the reporter may not see', async () => {
    const ride = await createRide({ visibility: 'friends' });

    expect((await postReport(await createRider(), 'ride', ride)).status).toBe(404);
  });

  it('answers 404 for a message in a chat that the reporter has not joined', async () => {
    const { ride, organiser } = await createChat();
    const message = await createMessage(organiser, ride);

    expect((await postReport(await createRider(), 'message', message)).status).toBe(404);
  });

  it('answers 404 for a message in a chat that the reporter has left', async () => {
    const { ride, organiser, participant } = await createChat();
    const message = await createMessage(organiser, ride);
    await participant.post(`/v1/rides/${ride.id}/leave`);

    expect((await postReport(participant, 'message', message)).status).toBe(404);
  });

  it('refuses a report of oneself', async () => {
    const rider = await createRider();

    expect((await postReport(rider, 'rider', rider)).status).toBe(422);
  });
});

describe('the queue', () => {
  it.each([
    ['get', '/v1/admin/reports'],
    ['post', '/v1/admin/reports/{id}/resolve'],
    ['get', '/v1/admin/suspended-riders'],
    ['delete', '/v1/admin/suspended-riders/{id}'],
  ])('refuses %s %s to a rider', async (method, path) => {
    const rider = await createRider();

    expect((await rider[method](path.replace('{id}', rider.id))).status).toBe(403);
  });

  it('pages from the oldest report to the newest', async () => {
    const curator = await createCurator();
    for (const displayName of ['First', 'Second', 'Third']) {
      await postReport(curator, 'rider', await createRider({ displayName }));
      advanceTime({ minutes: 1 });
    }

    const { nextCursor } = (await curator.get('/v1/admin/reports', { limit: 1 })).body;
    const { items } = (await curator.get('/v1/admin/reports', { cursor: nextCursor })).body;

    expect(items.map(report => report.content)).toEqual(['Second', 'Third']);
  });

  it('holds no email or home town', async () => {
    const homeTown = { name: 'Setagaya', lat: 35.646, lon: 139.653 };
    await postReport(await createRider({ homeTown }), 'rider', await createRider({ homeTown }));

    const [report] = await listReports();

    expect(JSON.stringify(report)).not.toMatch(/@example|Setagaya|35\.646/);
  });

  it('hides a report from the curator whom it is about', async () => {
    const curator = await createCurator();

    await postReport(await createRider(), 'rider', curator);

    expect((await curator.get('/v1/admin/reports')).body.items).toEqual([]);
  });

  it('refuses a decision by the curator whom the report is about', async () => {
    const curator = await createCurator();
    const { body } = await postReport(await createRider(), 'rider', curator);

    const response = await curator.post(`/v1/admin/reports/${body.id}/resolve`, {
      resolution: 'dismissed',
    });

    expect(response.status).toBe(404);
  });

  it('drops a resolved report after a year', async () => {
    await resolveNewReport(await createRider(), 'rider', await createRider(), 'dismissed');
    advanceTime({ days: 366 });

    await runScheduledJob('deleteExpiredReports');

    expect(await listReports('resolved')).toEqual([]);
  });
});

describe('resolving', () => {
  it('closes every open report of the subject', async () => {
    const [firstReporter, secondReporter, other] = await createRiders(3);
    await postReport(firstReporter, 'rider', other);

    await resolveNewReport(secondReporter, 'rider', other, 'dismissed');

    expect(await listReports('resolved')).toHaveLength(2);
  });

  it('applies one of two concurrent decisions', async () => {
    const curator = await createCurator();
    const { body } = await postReport(curator, 'rider', await createRider());

    const responses = await Promise.all(
      ['dismissed', 'suspended'].map(resolution =>
        curator.post(`/v1/admin/reports/${body.id}/resolve`, { resolution }),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('leaves a dismissed ride as it is', async () => {
    const { ride, participant } = await createChat({ title: 'Saturday spin' });

    await resolveNewReport(participant, 'ride', ride, 'dismissed');

    const { body } = await participant.get(`/v1/rides/${ride.id}`);
    expect(body).toMatchObject({ title: 'Saturday spin', status: 'open' });
  });

  it('cancels a removed ride and erases its text', async () => {
    const { ride, participant } = await createChat({
      title: 'Rude',
      description: 'Rude',
      meetLabel: 'Rude',
    });

    await resolveNewReport(participant, 'ride', ride, 'content_removed');

    const response = await participant.get(`/v1/rides/${ride.id}`);
    expect(response.body.status).toBe('cancelled');
    expect(response.text).not.toContain('Rude');
  });

  it("erases a removed ride's cancellation reason from inboxes", async () => {
    const { ride, organiser, participant } = await createChat();
    await organiser.post(`/v1/rides/${ride.id}/cancel`, { reason: 'Rude' });

    await resolveNewReport(participant, 'ride', ride, 'content_removed');

    const [notification] = (await participant.get('/v1/notifications')).body.items;
    expect(notification.body).not.toContain('Rude');
  });

  it('deletes a removed message from the chat', async () => {
    const { ride, organiser, participant } = await createChat();
    const message = await createMessage(organiser, ride);

    await resolveNewReport(participant, 'message', message, 'content_removed');

    expect((await participant.get(`/v1/rides/${ride.id}/messages`)).body.items).toEqual([]);
  });

  it('replaces a removed name with a neutral one', async () => {
    const author = await createRider({ displayName: 'Rude name' });

    await resolveNewReport(await createRider(), 'rider', author, 'content_removed');

    expect((await author.get('/v1/me')).body.displayName).toMatch(/^Rider \d{4}$/);
  });

  it('tells the author of a removal without naming anyone', async () => {
    const [reporter, author] = await createRiders(2);

    await resolveNewReport(reporter, 'rider', author, 'content_removed');

    const { body } = await author.get('/v1/notifications');
    expect(body.items).toMatchObject([{ title: 'Your display name was reset', actor: null }]);
  });
});
