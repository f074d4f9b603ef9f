import { enterRide } from './support/activityControls';
import {
  dropFirstResponse,
  openScreen,
  restartApp,
  setOffline,
  waitUntilStored,
} from './support/appControls';
import { logDistance } from './support/battles';
import { createChallenge } from './support/challenges';
import { expect, test } from './support/fixtures';

/** The current month's card, which precedes any of the previous month. */
function getChallengeCard(page, title) {
  return page.getByTestId('challenge-list').getByRole('button', { name: title }).first();
}

async function listAwardedPoints(rider, challenge) {
  const { items } = await rider.get('/v1/me/points');
  return items.filter(entry => entry.refId === challenge.id).map(entry => entry.delta);
}

test('120 km and 90 km complete a 200 km rally, and the points are added once', async ({
  createRider,
  signInDemoRider,
  openApp,
}) => {
  const challenge = await createChallenge(await signInDemoRider('curator'), { title: 'Two rides' });
  const rider = await createRider();
  const page = await openApp(rider, { screen: 'Compete' });
  await openScreen(page, 'ManualActivity');
  await enterRide(page, { distance: '120', hours: '5' });
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getChallengeCard(page, 'Two rides')).toContainText('120 of 200 km');

  await openScreen(page, 'ManualActivity');
  await enterRide(page, { distance: '90', hours: '4' });
  await expect(page.getByText(/challenges? complete/i)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getChallengeCard(page, 'Two rides')).toContainText(/210 of 200\skmCompleted/);
  expect(await listAwardedPoints(rider, challenge)).toEqual([50]);
});

test('syncing the completing ride again adds no more points', async ({
  createRider,
  signInDemoRider,
  openApp,
}) => {
  const challenge = await createChallenge(await signInDemoRider('curator'), { title: 'Resent' });
  const rider = await createRider();
  await logDistance(rider, 120);
  const page = await openApp(rider, { screen: 'ManualActivity' });
  const getRequestCount = await dropFirstResponse(page, 'createActivity');

  await enterRide(page, { distance: '90', hours: '4' });

  await expect.poll(getRequestCount).toBe(2);
  expect(await listAwardedPoints(rider, challenge)).toEqual([50]);
});

test('deleting the only activity of an uncompleted sprint drops its progress to 0', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  await logDistance(rider, 80);
  const page = await openApp(rider, { screen: 'Compete' });
  await page.getByText('Sprints', { exact: true }).click();
  await expect(getChallengeCard(page, 'Metric century')).toContainText('80 of 100 km');

  await getChallengeCard(page, 'Metric century').click();
  await page.getByRole('button', { name: /2\sh$/ }).click();
  await page.getByRole('button', { name: 'Delete activity' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No rides count yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getChallengeCard(page, 'Metric century').getByText(/^0 of 100\skm$/)).toBeVisible();
});

test('a challenge created in Admin counts the rides already logged', async ({
  createRider,
  signInDemoRider,
  openApp,
}) => {
  const rider = await createRider();
  await logDistance(rider, 80);
  const adminPage = await openApp(await signInDemoRider('curator'), { screen: 'AdminChallenges' });

  await adminPage.getByRole('button', { name: 'New challenge' }).click();
  await adminPage.getByRole('textbox', { name: 'Title', exact: true }).fill('Late starter');
  await adminPage.getByRole('textbox', { name: 'Target' }).fill('300');
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await expect(adminPage.getByRole('button', { name: 'Late starter' })).toBeVisible();

  const riderPage = await openApp(rider, { screen: 'Compete' });
  await expect(getChallengeCard(riderPage, 'Late starter')).toContainText('80 of 300 km');
});

test('challenges are readable after a restart offline', async ({ createRider, openApp }) => {
  const rider = await createRider();
  await logDistance(rider, 80);
  const page = await openApp(rider, { screen: 'Compete' });
  await getChallengeCard(page, 'The Monthly 200').click();
  await expect(page.getByText('Rides that count')).toBeVisible();
  await waitUntilStored(page, 'getChallenge(');

  await setOffline(page, true);
  await restartApp(page);
  await openScreen(page, 'Compete');
  await getChallengeCard(page, 'The Monthly 200').click();

  await expect(page.getByText('+80 km')).toBeVisible();
});
