import { randomUUID } from 'node:crypto';
import { LONGEST_NAME, LONGEST_TITLE } from '../support/longestTexts';
import { findRideParams, publishRide } from '../support/rides';
import { getShareUrl, requestDeletionCode, submitForm } from '../support/webPages';

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

function definePageScenario(name, path) {
  return { name, login: null, steps: ({ page, backend }) => page.goto(backend.apiUrl + path) };
}

function defineRidePageScenario(name, getRide) {
  return {
    name,
    isFullHeight: true,
    steps: async context => context.page.goto(getShareUrl(context.backend, await getRide(context))),
  };
}

function findDemoRide(title) {
  return async ({ rider }) => rider.get(`/v1/rides/${(await findRideParams(rider, title)).rideId}`);
}

export const scenarios = [
  defineRidePageScenario('page-ride', findDemoRide('Miura coast loop')),
  defineRidePageScenario('page-ride-longest', async ({ createRider }) =>
    publishRide(await createRider({ displayName: LONGEST_NAME, units: 'imperial' }), {
      title: LONGEST_TITLE,
      elevationGainM: 3200,
    }),
  ),
  defineRidePageScenario('page-ride-cancelled', async ({ createRider }) => {
    const organiser = await createRider();
    return organiser.post(`/v1/rides/${(await publishRide(organiser)).id}/cancel`, {});
  }),
  defineRidePageScenario('page-ride-finished', async ({ rider }) => {
    const { items } = await rider.get('/v1/me/rides', { section: 'past' });
    return rider.get(`/v1/rides/${items.find(ride => ride.status === 'done').id}`);
  }),
  definePageScenario('page-revoked', '/r/revoked'),
  definePageScenario('page-ride-link', `/rides/${randomUUID()}`),
  definePageScenario('page-rider-link', `/riders/${randomUUID()}`),
  { ...definePageScenario('page-deletion', '/delete-account'), isFullHeight: true },
  {
    name: 'page-deletion-wrong-code',
    login: null,
    async steps(context) {
      await requestDeletionCode(context, createEmail());
      await submitForm(context.page, '123');
    },
  },
  {
    name: 'page-deletion-no-account',
    login: null,
    steps: async context =>
      submitForm(context.page, await requestDeletionCode(context, createEmail())),
  },
  {
    name: 'invite-friend',
    screen: 'Friends',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('sharing:invitation.title') }).click(),
  },
  { name: 'revoked-link', screen: 'SharedRide', params: { token: '0'.repeat(32) } },
];
