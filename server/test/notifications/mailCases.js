import supertest from 'supertest';
import { createMessage } from '../factories/chats.js';
import { postReport, resolveNewReport } from '../factories/reports.js';
import { createCurator, createRider } from '../factories/riders.js';
import { createActiveRider, createRide } from '../factories/rides.js';
import { setTime } from '../support/clock.js';
import { runDueJobs, runScheduledJob, testServer } from '../support/testServer.js';
import { postForm } from '../support/webPages.js';
import { advanceToNextRide, createWeeklyRide } from '../weeklyRides/weeklyRides.js';

/** The organiser calls `sendRequest(organiser, ridePath, rider)` on a ride that the rider joined. */
function defineOrganiserCase(subject, sendRequest, rideFields) {
  async function causeMail(rider) {
    const ride = await createRide({ participants: [rider], ...rideFields });
    await sendRequest(ride.organiser, `/v1/rides/${ride.id}`, rider);
  }
  return { subject, linkCount: 1, causeMail };
}

function defineRemovalCase(subject, subjectType, createContent) {
  async function causeMail(rider) {
    const reporter = await createRider();
    const content = await createContent(rider, reporter);
    await resolveNewReport(reporter, subjectType, content, 'content_removed');
  }
  return { subject, linkCount: 0, causeMail };
}

async function createDueWeatherCall(rideFields) {
  const ride = await createRide({ weatherCallLeadMinutes: 660, ...rideFields });
  setTime(ride.weatherCall.dueAt);
  return ride;
}

async function suspendRider(rider) {
  await resolveNewReport(await createRider(), 'rider', rider, 'suspended');
}

/** For each kind of mail: part of its English subject, its link count, and `causeMail(recipient)`. */
export const MAIL_CASES = {
  signInCode: {
    subject: 'sign-in code',
    linkCount: 0,
    causeMail: ({ email, language }) =>
      supertest(testServer.url)
        .post('/v1/auth/email-codes')
        .set('Accept-Language', language)
        .send({ email }),
  },
  deletionCode: {
    subject: 'code for deleting',
    linkCount: 0,
    causeMail: ({ email, language }) => postForm(`/delete-account?lang=${language}`, { email }),
  },
  matchMail: {
    subject: 'A new ride on your pace',
    linkCount: 2,
    createRecipient: settings => createActiveRider({ settings }),
    async causeMail(rider) {
      await rider.patch('/v1/me/notification-settings', { rideMatchMail: true });
      return createRide();
    },
  },
  reportMail: {
    subject: '1 new report',
    linkCount: 0,
    createRecipient: createCurator,
    async causeMail() {
      await postReport(await createRider(), 'rider', await createRider());
      await runScheduledJob('enqueueReportMails');
    },
  },
  ride_invitation: {
    subject: 'invited you',
    linkCount: 1,
    causeMail: rider => createRide({ inviteeIds: [rider.id] }),
  },
  ride_changed: defineOrganiserCase('has changed', (organiser, path) =>
    organiser.patch(path, { meetLabel: 'Ueno Park' }),
  ),
  ride_cancelled: defineOrganiserCase('is cancelled', (organiser, path) =>
    organiser.post(`${path}/cancel`, { reason: 'Snow' }),
  ),
  ride_removed: defineOrganiserCase("You're no longer on", (organiser, path, rider) =>
    organiser.delete(`${path}/participants/${rider.id}`),
  ),
  ride_announcement: defineOrganiserCase('News from', (organiser, path) =>
    organiser.post(`${path}/announcements`, { text: 'Bring lights' }),
  ),
  series_ended: defineOrganiserCase(
    'no longer repeats',
    (organiser, path) => organiser.delete(`${path}/series`),
    { isWeekly: true },
  ),
  series_next_ride: {
    subject: 'The next',
    linkCount: 1,
    causeMail: async rider => advanceToNextRide(await createWeeklyRide({ participants: [rider] })),
  },
  series_unjoined: {
    subject: 'has stopped repeating',
    linkCount: 1,
    causeMail: organiser =>
      createWeeklyRide({ organiser })
        .then(advanceToNextRide)
        .then(advanceToNextRide)
        .then(advanceToNextRide),
  },
  seat_opened: {
    subject: 'A seat opened on',
    linkCount: 1,
    async causeMail(rider) {
      const participant = await createRider();
      const ride = await createRide({ capacity: 2, participants: [participant] });
      await rider.put(`/v1/rides/${ride.id}/seat-alert`);
      await participant.post(`/v1/rides/${ride.id}/leave`);
    },
  },
  weather_call_due: {
    subject: 'Time for your weather call on',
    linkCount: 1,
    causeMail: organiser => createDueWeatherCall({ organiser }),
  },
  weather_confirmed: {
    subject: 'We ride',
    linkCount: 1,
    async causeMail(rider) {
      const ride = await createDueWeatherCall({ participants: [rider] });
      await ride.organiser.post(`/v1/rides/${ride.id}/confirm-weather`);
    },
  },
  rider_content_removed: defineRemovalCase('Your display name was reset', 'rider', rider => rider),
  ride_content_removed: defineRemovalCase('One of your rides was removed', 'ride', organiser =>
    createRide({ organiser }),
  ),
  message_content_removed: defineRemovalCase(
    'One of your messages was removed',
    'message',
    async (rider, reporter) =>
      createMessage(rider, await createRide({ participants: [rider, reporter] })),
  ),
  account_suspended: { subject: 'was suspended', linkCount: 0, causeMail: suspendRider },
  suspension_lifted: {
    subject: 'was lifted',
    linkCount: 0,
    async causeMail(rider) {
      await suspendRider(rider);
      await runDueJobs();
      await (await createCurator()).delete(`/v1/admin/suspended-riders/${rider.id}`);
    },
  },
};
