import { randomUUID } from 'node:crypto';
import { openScreen, restartApp, setOffline } from '../support/appControls';
import { createJoinedRide, receiveWhileScrolledUp } from '../support/chats';
import { LONGEST_NAME, LONGEST_TITLE } from '../support/longestTexts';

function findRideParams(title, section = 'upcoming') {
  return async ({ rider }) => {
    const { items } = await rider.get('/v1/me/rides', { section });
    return { rideId: items.find(ride => ride.title === title).id };
  };
}

const CHAT = { screen: 'RideChat', params: findRideParams('Tama River to Hamura') };

async function sendText({ page, t }, text) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('chat:composer.send'), exact: true }).click();
}

/** Types in a new ride's chat, then calls `changeRide`. Resolves to the parameters of RideChat. */
async function typeBeforeChange({ page, t, rider, createRider }, changeRide) {
  const organiser = await createRider({ displayName: 'Kenji Mori' });
  const params = await createJoinedRide(organiser, [rider]);
  await openScreen(page, 'RideChat', params);
  await page.getByRole('textbox').fill('Could we start at the east exit instead?');
  await changeRide(organiser, `/v1/rides/${params.rideId}`);
  await page.getByText(t('chat:unsentTitle')).waitFor();
  return params;
}

function typeAndLeave(context) {
  return typeBeforeChange(context, (_organiser, path) => context.rider.post(`${path}/leave`));
}

export const scenarios = [
  { ...CHAT, name: 'conversation' },
  {
    ...CHAT,
    name: 'empty',
    login: ({ createRider }) => createRider(),
    params: ({ rider }) => createJoinedRide(rider, []),
  },
  {
    name: 'long-names',
    login: ({ createRider }) => createRider(),
    steps: async ({ page, t, rider, language, createRider, openApp }) => {
      const sender = await createRider({ displayName: LONGEST_NAME, language });
      const params = await createJoinedRide(sender, [rider], LONGEST_TITLE);
      const senderPage = await openApp(sender, { screen: 'RideChat', params });
      await sendText({ page: senderPage, t }, 'Meet at the east exit');
      await openScreen(page, 'RideChat', params);
      await page.getByTestId('message-list').getByText('Meet at the east exit').waitFor();
    },
  },
  { ...CHAT, name: 'loading', loading: ['listChatMessages'] },
  { ...CHAT, name: 'error', failing: ['getChat'] },
  { ...CHAT, name: 'unavailable', params: { rideId: randomUUID() } },
  { ...CHAT, name: 'offline', isOffline: true },
  { ...CHAT, name: 'cancelled', params: findRideParams('Okutama early start', 'past') },
  { ...CHAT, name: 'refused', steps: context => sendText(context, 'On my way\u0007') },
  {
    ...CHAT,
    name: 'too-long',
    steps: ({ page }) => page.getByRole('textbox').fill('See you at the bridge. '.repeat(44)),
  },
  {
    ...CHAT,
    name: 'message-actions',
    steps: ({ page }) => page.getByText('Is there a coffee stop?').click({ delay: 900 }),
  },
  {
    name: 'new-messages',
    login: ({ createRider }) => createRider(),
    async steps({ backend, page, t, rider, createRider }) {
      const sender = await createRider({ displayName: 'Kenji Mori' });
      const { rideId } = await createJoinedRide(sender, [rider]);
      await receiveWhileScrolledUp(backend, { page, sender, rideId, texts: ['One', 'Two'] });
      await page.getByText(t('chat:newMessageCount', { count: 2 })).waitFor();
    },
  },
  {
    name: 'draft-after-cancellation',
    login: ({ createRider }) => createRider(),
    steps: context =>
      typeBeforeChange(context, (organiser, path) => organiser.post(`${path}/cancel`, {})),
  },
  {
    name: 'draft-after-leaving',
    login: ({ createRider }) => createRider(),
    steps: typeAndLeave,
  },
  {
    name: 'draft-on-ride-detail',
    login: ({ createRider }) => createRider(),
    steps: async context => openScreen(context.page, 'RideDetail', await typeAndLeave(context)),
  },
  {
    name: 'unsent',
    async steps(context) {
      const { page } = context;
      // The socket opens, and never answers.
      await page.routeWebSocket(/chat$/, () => {});
      await restartApp(page);
      await openScreen(page, CHAT.screen, await CHAT.params(context));
      await sendText(context, 'Ten minutes late, sorry');
      await page.getByRole('textbox').fill('Start without me');
      await setOffline(page, true);
    },
  },
];
