import { describe, expect, it } from 'vitest';
import { listReports, postReport, resolveNewReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime, setTime } from '../support/clock.js';
import { listNotifications } from '../support/listNotifications.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';

const TEXT = 'Meet at the east exit.';

setUpTestServer();

function postAnnouncement(ride, text = TEXT) {
  return ride.organiser.post(`/v1/rides/${ride.id}/announcements`, { text });
}

async function createAnnouncedRide(fields) {
  const rider = await createRider();
  const ride = await createRide({ participants: [rider], ...fields });
  const { announcement } = (await postAnnouncement(ride)).body;
  return { rider, ride, announcement };
}

describe('an announcement', () => {
  it('is pinned on the ride', async () => {
    const { rider, ride } = await createAnnouncedRide();

    const { body } = await rider.get(`/v1/rides/${ride.id}`);

    expect(body.announcement.text).toBe(TEXT);
  });

  it('replaces the pinned one', async () => {
    const { ride } = await createAnnouncedRide();

    const { body } = await postAnnouncement(ride, 'West exit, sorry.');

    expect(body.announcement.text).toBe('West exit, sorry.');
  });

  it("increments the ride's revision", async () => {
    const ride = await createRide();

    expect((await postAnnouncement(ride)).body.revision).toBe(ride.revision + 1);
  });

  it("goes to a joined rider's inbox", async () => {
    const { rider } = await createAnnouncedRide();

    expect(await listNotifications(rider, 'ride_announcement')).toMatchObject([{ body: TEXT }]);
  });

  it('is mailed to the joined riders other than the organiser', async () => {
    const { rider } = await createAnnouncedRide();

    await runDueJobs();

    expect(testServer.sentMail).toMatchObject([
      { to: rider.email, text: expect.stringContaining(TEXT) },
    ]);
  });

  it('does not notify an invitee', async () => {
    const invitee = await createRider();
    await createAnnouncedRide({ inviteeIds: [invitee.id] });

    expect(await listNotifications(invitee, 'ride_announcement')).toEqual([]);
  });

  it('is unpinned by a cancellation', async () => {
    const { ride } = await createAnnouncedRide();

    const { body } = await ride.organiser.post(`/v1/rides/${ride.id}/cancel`, {});

    expect(body.announcement).toBeNull();
  });
});

describe('posting', () => {
  it('is refused for a rider other than the organiser', async () => {
    const { rider, ride } = await createAnnouncedRide();

    const response = await rider.post(`/v1/rides/${ride.id}/announcements`, { text: TEXT });

    expect(response.body.code).toBe('ORGANISER_ONLY');
  });

  it('works while the ride is under way', async () => {
    const ride = await createRide();
    setTime(ride.expectedEndAt - 1);

    expect((await postAnnouncement(ride)).status).toBe(200);
  });

  it('is refused from the finish on', async () => {
    const ride = await createRide();
    setTime(ride.expectedEndAt);

    expect((await postAnnouncement(ride)).body.code).toBe('RIDE_FINISHED');
  });

  it.each([
    [23, 409],
    [24, 200],
  ])('%i hours after five others answers %i', async (hours, expectedStatus) => {
    const ride = await createRide();
    await repeatSequentially(5, () => postAnnouncement(ride));
    advanceTime({ hours });

    expect((await postAnnouncement(ride)).status).toBe(expectedStatus);
  });
});

describe('moderation', () => {
  it('queues a report with the text and its author', async () => {
    const { rider, ride, announcement } = await createAnnouncedRide();

    await postReport(rider, 'announcement', announcement);

    expect(await listReports()).toMatchObject([{ content: TEXT, authorId: ride.organiser.id }]);
  });

  it('answers 404 to a reporter who may not see the ride', async () => {
    const { body } = await postAnnouncement(await createRide({ visibility: 'friends' }));

    const response = await postReport(await createRider(), 'announcement', body.announcement);

    expect(response.status).toBe(404);
  });

  it('unpins a removed announcement', async () => {
    const { rider, ride, announcement } = await createAnnouncedRide();

    await resolveNewReport(rider, 'announcement', announcement, 'content_removed');

    expect((await rider.get(`/v1/rides/${ride.id}`)).body.announcement).toBeNull();
  });

  it.each(['announcement', 'ride'])('erases the text in inboxes with the %s', async subjectType => {
    const { rider, ...subjects } = await createAnnouncedRide();

    await resolveNewReport(rider, subjectType, subjects[subjectType], 'content_removed');

    expect(await listNotifications(rider, 'ride_announcement')).toMatchObject([
      { body: '(message removed)' },
    ]);
  });
});
