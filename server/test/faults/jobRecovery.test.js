import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/jobRunner.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { listJobErrors } from '../support/listJobErrors.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { runDueJobs, runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';
import { startTestProcess, waitUntil } from './serverProcesses.js';

setUpTestServer();

describe('a job whose process was killed', () => {
  it.each([
    { outcome: 'stays locked', minutes: 4, expectedNotifiedCount: null },
    { outcome: 'runs again', minutes: 6, expectedNotifiedCount: 0 },
  ])('$outcome after $minutes minutes', async ({ minutes, expectedNotifiedCount }) => {
    const server = await startTestProcess();
    // The job that follows publishing takes this lock.
    const releaseLock = await holdLock(sql`SELECT pg_advisory_xact_lock(hashtext('ride_match'))`);
    const ride = await createRide();
    await waitForBlockedStatements(1);
    await server.stop('SIGKILL');
    await releaseLock();

    advanceTime({ minutes });
    await runScheduledJob('unlockAbandonedJobs');
    await runDueJobs();

    const { body } = await ride.organiser.get(`/v1/rides/${ride.id}`);
    expect(body.notifiedCount).toBe(expectedNotifiedCount);
  });
});

describe('mail that the SMTP server refuses', () => {
  it('is delivered once the server accepts it', async () => {
    const { smtpListener } = await startTestProcess();
    const invitee = await createRider();
    smtpListener.isRefusing = true;
    await createRide({ inviteeIds: [invitee.id] });
    await waitUntil(async () => (await listJobErrors()).length > 0);

    smtpListener.isRefusing = false;

    const invitation = await waitUntil(() => smtpListener.receivedMail[0]);
    expect(invitation.to.text).toBe(invitee.email);
  });

  it("leaves the recipient's address out of the job's error", async () => {
    const invitee = await createRider();
    const { mailer, logger } = testServer.dependencies;
    const refusal = new Error(`550 <${invitee.email}>: Recipient address rejected`);
    vi.spyOn(mailer, 'sendMail').mockRejectedValue(refusal);
    vi.spyOn(logger, 'error').mockReturnValue();
    await createRide({ inviteeIds: [invitee.id] });

    await runDueJobs();

    expect(await listJobErrors()).toEqual([expect.not.stringContaining(invitee.email)]);
  });
});

it('a ride is matched while the SMTP server leaves earlier mail unanswered', async () => {
  const invitees = await Promise.all(range(10).map(() => createRider()));
  await createRide({ inviteeIds: invitees.map(invitee => invitee.id) });
  advanceTime({ seconds: 1 });
  const ride = await createRide();
  let answerMail;
  const smtpAnswer = new Promise(resolve => {
    answerMail = resolve;
  });
  vi.spyOn(testServer.dependencies.mailer, 'sendMail').mockReturnValue(smtpAnswer);

  const jobRunner = startJobRunner(testServer.dependencies);
  onTestFinished(() => {
    answerMail();
    return jobRunner.stop();
  });

  const getNotifiedCount = async () =>
    (await ride.organiser.get(`/v1/rides/${ride.id}`)).body.notifiedCount;
  await expect.poll(getNotifiedCount, { timeout: 60_000 }).toBe(0);
});
