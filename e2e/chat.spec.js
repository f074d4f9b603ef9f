import {
  getButton,
  openScreen,
  restartApp,
  setOffline,
  waitUntilStored,
} from './support/appControls';
import { createJoinedRide, receiveWhileScrolledUp, sendMessage } from './support/chats';
import { expect, test } from './support/fixtures';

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

test('a chat that was never opened is readable after a restart offline', async ({
  createRider,
  openApp,
}) => {
  const { kenjiPage, mikaPage, rideId } = await openTwoPhones({ createRider, openApp });
  await waitUntilStored(mikaPage, 'getChat');
  await sendMessage(kenjiPage, 'Meet at 7');
  await waitUntilStored(mikaPage, 'Meet at 7');
  await setOffline(mikaPage, true);
  await restartApp(mikaPage);

  await openScreen(mikaPage, 'RideChat', { rideId });

  await expect(mikaPage.getByText('Meet at 7')).toBeVisible();
});

test('the banner of a moved ride shows the new meeting point offline', async ({
  createRider,
  openApp,
}) => {
  const { kenji, mikaPage, rideId, openMikasChat } = await openTwoPhones({ createRider, openApp });
  await openMikasChat();
  await getButton(mikaPage, 'Back').click();
  await kenji.patch(`/v1/rides/${rideId}`, { meetLabel: 'Hayama Marina', description: 'Moved' });
  await waitUntilStored(mikaPage, 'Moved');
  await setOffline(mikaPage, true);

  await openMikasChat();

  await expect(mikaPage.getByTestId('meeting-banner')).toContainText('Hayama Marina');
});

test("an open chat's rider count follows a rider who leaves", async ({ createRider, openApp }) => {
  const { mika, kenjiPage, rideId } = await openTwoPhones({ createRider, openApp });
  await expect(kenjiPage.getByText('2 riders', { exact: true })).toBeVisible();

  await mika.post(`/v1/rides/${rideId}/leave`);

  await expect(kenjiPage.getByText('1 rider', { exact: true })).toBeVisible();
});

test('messages that arrive while scrolled up stay unread until their button is pressed', async ({
  backend,
  createRider,
  openApp,
}) => {
  const [sender, reader] = [await createRider(), await createRider()];
  const { rideId } = await createJoinedRide(sender, [reader]);
  const getUnreadCount = async () => (await reader.get(`/v1/rides/${rideId}/chat`)).unreadCount;
  const page = await openApp(reader);
  await receiveWhileScrolledUp(backend, { page, sender, rideId, texts: ['One', 'Two'] });
  await expect(getButton(page, '2 new messages')).toBeVisible();
  await expect.poll(getUnreadCount).toBe(2);

  await getButton(page, '2 new messages').click();

  await expect.poll(getUnreadCount).toBe(0);
});
