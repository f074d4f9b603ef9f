import { openScreen, setOffline } from './support/appControls';
import { createJoinedRide } from './support/chats';
import { expect, test } from './support/fixtures';

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Kenji is on the ride's chat. Mika has joined the ride, and is on Home. */
async function openTwoPhones({ createRider, openApp }) {
  const kenji = await createRider({ displayName: 'Kenji' });
  const mika = await createRider({ displayName: 'Mika' });
  const params = await createJoinedRide(kenji, [mika]);
  const kenjiPage = await openApp(kenji, { screen: 'RideChat', params });
  const mikaPage = await openApp(mika);

  async function openMikasChat() {
    await openScreen(mikaPage, 'RideChat', params);
    await expect(mikaPage.getByText('No messages yet')).toBeVisible();
  }

  return { kenji, mika, kenjiPage, mikaPage, rideId: params.rideId, openMikasChat };
}

test('a message reaches the other participant within 3 s', async ({ createRider, openApp }) => {
  const { kenjiPage, mikaPage, openMikasChat } = await openTwoPhones({ createRider, openApp });
  await openMikasChat();

  await sendMessage(kenjiPage, 'Meet at 7');

  await expect(mikaPage.getByText('Meet at 7')).toBeVisible({ timeout: 3000 });
});

test('a rider who was offline receives the missed message on reconnecting', async ({
  createRider,
  openApp,
}) => {
  const { kenjiPage, mikaPage, openMikasChat } = await openTwoPhones({ createRider, openApp });
  await openMikasChat();
  await setOffline(mikaPage, true);
  await sendMessage(kenjiPage, 'Running late');
  await expect(kenjiPage.getByText(/^Sent /)).toBeVisible();

  await setOffline(mikaPage, false);

  await expect(mikaPage.getByText('Running late')).toHaveCount(1);
});

test('an open chat becomes read-only when the ride is cancelled', async ({
  createRider,
  openApp,
}) => {
  const { kenji, mikaPage, rideId, openMikasChat } = await openTwoPhones({ createRider, openApp });
  await openMikasChat();

  await kenji.post(`/v1/rides/${rideId}/cancel`);

  await expect(mikaPage.getByText('The ride was cancelled.')).toBeVisible();
});

test('a message badges the bell, and its inbox item opens the chat and is read', async ({
  createRider,
  openApp,
}) => {
  const { mika, kenjiPage, mikaPage } = await openTwoPhones({ createRider, openApp });
  await expect.poll(async () => (await mika.get('/v1/me')).pushToken).not.toBeNull();

  await sendMessage(kenjiPage, 'Meet at 7');
  await mikaPage.getByRole('button', { name: /^Inbox.*1/ }).click();
  await mikaPage.getByText('Kenji: Meet at 7').click();

  await expect(mikaPage.getByText('Meet at 7', { exact: true })).toBeVisible();
  await expect.poll(async () => (await mika.get('/v1/notifications/unread-counts')).total).toBe(0);
});
