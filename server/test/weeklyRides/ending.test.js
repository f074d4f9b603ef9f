import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { resolveNewReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { setTime } from '../support/clock.js';
import { listNotifications } from '../support/listNotifications.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { runDueJobs, setUpTestServer, testServer } from '../support/testServer.js';
import { advanceToNextRide, createWeeklyRide } from './weeklyRides.js';

setUpTestServer();

/** The second ride of a series. `regular` joined only the first. */
async function createSecondRide(options) {
  const regular = await createRider();
  const ride = await advanceToNextRide(
    await createWeeklyRide({ participants: [regular], ...options }),
  );
  return { ride, regular };
}

async function countLaterRides({ startAt }) {
  const { count } = await testServer.database.queryRow(
    sql`SELECT count(*) FROM rides WHERE start_at > ${startAt}`,
  );
  return count;
}

describe('a series that nobody else joins', () => {
  it('ends at the start of its third ride', async () => {
    const thirdRide = await advanceToNextRide(await advanceToNextRide(await createWeeklyRide()));

    expect(await advanceToNextRide(thirdRide)).toBeNull();
  });

  it('has no nextStartAt on its third ride', async () => {
    const thirdRide = await advanceToNextRide(await advanceToNextRide(await createWeeklyRide()));

    expect(thirdRide.nextStartAt).toBeNull();
  });

  it('mails its organiser when it ends', async () => {
    const thirdRide = await advanceToNextRide(await advanceToNextRide(await createWeeklyRide()));

    await advanceToNextRide(thirdRide);

    expect(testServer.sentMail).toMatchObject([
      { to: thirdRide.organiser.email, subject: 'Saturday spin has stopped repeating' },
    ]);
  });

  it('continues while one of its last three rides had another rider', async () => {
    const { ride } = await createSecondRide();

    const fourthRide = await advanceToNextRide(await advanceToNextRide(ride));

    expect(fourthRide).toMatchObject({ isWeekly: true });
  });
});

describe.each(
  Object.entries({
    'is cancelled with those after': ({ id, organiser }) =>
      organiser.post(`/v1/rides/${id}/cancel`, { scope: 'series' }),
    'is cancelled alone, and then stopped': async ({ id, organiser }) => {
      await organiser.post(`/v1/rides/${id}/cancel`);
      await organiser.delete(`/v1/rides/${id}/series`);
    },
    'loses its organiser to deletion': ({ organiser }) => organiser.delete('/v1/me'),
    'loses its organiser to suspension': async ({ organiser }) =>
      resolveNewReport(await createRider(), 'rider', organiser, 'suspended'),
    'is removed by a curator': async ride =>
      resolveNewReport(await createRider(), 'ride', ride, 'content_removed'),
  }),
)('a weekly ride that %s', (_description, endSeries) => {
  it('is followed by no other', async () => {
    const { ride } = await createSecondRide();
    await endSeries(ride);

    setTime(ride.startAt);
    await runDueJobs();

    expect(await countLaterRides(ride)).toBe(0);
  });

  it('notifies its regulars', async () => {
    const { ride, regular } = await createSecondRide();

    await endSeries(ride);

    expect(await listNotifications(regular, 'series_ended')).toMatchObject([
      { title: 'Saturday spin no longer repeats' },
    ]);
  });
});

describe("a curator's removal of last week's ride", () => {
  async function removeAfterStart(ride) {
    const nextRide = await advanceToNextRide(ride);
    await resolveNewReport(await createRider(), 'ride', ride, 'content_removed');
    return (await ride.organiser.get(`/v1/rides/${nextRide.id}`)).body;
  }

  it('also removes the next ride, which repeats its text', async () => {
    const ride = await createWeeklyRide({ description: 'Buy my pills' });

    expect(await removeAfterStart(ride)).toMatchObject({ status: 'cancelled', description: '' });
  });

  it('keeps a next ride with another text', async () => {
    const ride = await createWeeklyRide({ description: 'Steady pace' });
    await ride.organiser.patch(`/v1/rides/${ride.id}`, { description: 'Buy my pills' });

    expect(await removeAfterStart(ride)).toMatchObject({
      status: 'open',
      description: 'Steady pace',
    });
  });
});

describe('DELETE /v1/rides/{id}/series', () => {
  it('keeps the published ride open', async () => {
    const ride = await createWeeklyRide();

    const response = await ride.organiser.delete(`/v1/rides/${ride.id}/series`);

    expect(response.body).toMatchObject({ status: 'open', isWeekly: false, nextStartAt: null });
  });

  it('is refused to another rider', async () => {
    const { ride, regular } = await createSecondRide();

    expect((await regular.delete(`/v1/rides/${ride.id}/series`)).body.code).toBe('ORGANISER_ONLY');
  });
});

it("counts the regulars among the recipients of a series' cancellation", async () => {
  const { ride } = await createSecondRide();

  expect(ride.cancellationRecipientCounts).toEqual({ ride: 0, series: 1 });
});

it("erases a series' plan with its organiser's account", async () => {
  const { ride } = await createSecondRide({ description: 'Ask for Zephyrine' });

  await ride.organiser.delete('/v1/me');

  expect(await listTablesContaining('Zephyrine')).toEqual([]);
});
