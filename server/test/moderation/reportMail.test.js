import { expect, it } from 'vitest';
import { postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { runDueJobs, runScheduledJob, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function reportNewRider() {
  await postReport(await createRider(), 'rider', await createRider());
}

async function sendScheduledMail() {
  await runScheduledJob('enqueueReportMails');
  await runDueJobs();
}

it.each([
  ['en', '2 new reports on Ashinami'],
  ['ja', 'Ashinamiに新しい報告が2件届きました'],
])('sends a curator one mail for several reports, in %s', async (language, subject) => {
  const curator = await createCurator({ language });
  await reportNewRider();
  await reportNewRider();

  await sendScheduledMail();

  expect(testServer.sentMail).toMatchObject([{ to: curator.email, subject }]);
});

it('mails a report once', async () => {
  await createCurator();
  await reportNewRider();

  await sendScheduledMail();
  await sendScheduledMail();

  expect(testServer.sentMail).toMatchObject([{ subject: '1 new report on Ashinami' }]);
});

it("mails only the other curators about a curator's ride", async () => {
  const [organiser, otherCurator] = [await createCurator(), await createCurator()];
  await postReport(await createRider(), 'ride', await createRide({ organiser }));

  await sendScheduledMail();

  expect(testServer.sentMail).toMatchObject([{ to: otherCurator.email }]);
});

it('mails nobody about a report that is already resolved', async () => {
  await resolveNewReport(await createRider(), 'rider', await createRider(), 'dismissed');

  await sendScheduledMail();

  expect(testServer.sentMail).toEqual([]);
});
