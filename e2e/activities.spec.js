import { gzipSync } from 'node:zlib';
import {
  buildTrackpoints,
  encodeFit,
  FIT_SPORTS,
  formatGpxRide,
} from '../test/factories/activityFiles';
import { chooseFiles, createFile, createRideFile, enterRide } from './support/activityControls';
import {
  dropFirstResponse,
  openScreen,
  restartApp,
  setOffline,
  waitUntilStored,
} from './support/appControls';
import { expect, test } from './support/fixtures';
import { addMatchingActivity } from './support/rides';

const MANUAL_ENTRY = {
  source: 'manual',
  startedAt: '2026-01-10T00:00:00Z',
  distanceKm: 25,
  movingTimeS: 3600,
  elevationGainM: 100,
};

async function listDistancesKm(rider) {
  const { items } = await rider.get('/v1/activities');
  return items.map(activity => activity.distanceKm);
}

test('an imported 40 km GPX file is listed and updates the fitness profile', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  await rider.post('/v1/activities', MANUAL_ENTRY);
  const previousProfile = await rider.get('/v1/me/fitness-profile');
  const page = await openApp(rider, { screen: 'Activities' });

  await page.getByRole('button', { name: 'Add a ride' }).click();
  await page.getByRole('dialog').getByText('Import rides').click();
  await chooseFiles(page, [createRideFile('ride.gpx')]);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('activity-list').getByText('40.0 km')).toBeVisible();
  const profile = await rider.get('/v1/me/fitness-profile');
  expect(Date.parse(profile.updatedAt)).toBeGreaterThan(Date.parse(previousProfile.updatedAt));
});

test('the same ride as gzipped FIT and as GPX is stored once', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, { screen: 'Import' });
  const points = buildTrackpoints(11);

  await chooseFiles(page, [
    createFile('RIDE.FIT.GZ', gzipSync(encodeFit([{ sport: FIT_SPORTS.cycling, points }]))),
    createFile('RIDE.GPX', formatGpxRide(points)),
  ]);

  await expect(page.getByText('You already have this ride')).toBeVisible();
  expect(await listDistancesKm(rider)).toEqual([1.112]);
});

test('swiping deletes an activity after confirmation', async ({ createRider, openApp }) => {
  const rider = await createRider();
  await rider.post('/v1/activities', MANUAL_ENTRY);
  const page = await openApp(rider, { screen: 'Activities' });
  const { y } = await page.getByText('25.0 km', { exact: true }).boundingBox();

  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(140, y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No activities yet')).toBeVisible();
  expect(await listDistancesKm(rider)).toEqual([]);
});

test('a ride entered offline waits through a restart, and syncs when the network returns', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const page = await openApp(rider, { screen: 'ManualActivity' });
  await setOffline(page, true);
  await enterRide(page, { distance: '52', hours: '2' });
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await restartApp(page);
  await openScreen(page, 'Activities');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByRole('button', { name: /52.0\skm/ })).toBeVisible();
  expect(await listDistancesKm(rider)).toEqual([52]);
});

test('an activity that was never opened is readable after a restart offline', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const activity = await addMatchingActivity(rider);
  const page = await openApp(rider, { screen: 'Activities' });
  await expect(page.getByRole('button', { name: /50.0\skm/ })).toBeVisible();
  await waitUntilStored(page, activity.id);

  await setOffline(page, true);
  await restartApp(page);
  await openScreen(page, 'Activities');
  await page.getByRole('button', { name: /50.0\skm/ }).click();

  await expect(page.getByText('25.0', { exact: true })).toBeVisible();
  await expect(page.getByTestId('offline-banner').last()).toContainText('updated');
});

test('a ride whose response was lost is stored once', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, { screen: 'ManualActivity' });
  const getRequestCount = await dropFirstResponse(page, 'createActivity');

  await enterRide(page, { distance: '52', hours: '2' });

  await expect.poll(getRequestCount).toBe(2);
  expect(await listDistancesKm(rider)).toEqual([52]);
});

test('a queued ride that the server refuses can be corrected', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, { screen: 'Activities' });
  await openScreen(page, 'ManualActivity');
  await setOffline(page, true);
  await enterRide(page, { distance: '420', hours: '2' });
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('too fast for a bicycle')).toBeVisible();

  await page.getByRole('button', { name: 'Correct it' }).click();
  await enterRide(page, { distance: '42', hours: '2' });
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /42.0\skm/ })).toBeVisible();
  await expect(page.getByText('Not synced yet')).toBeHidden();
});
