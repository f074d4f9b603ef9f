import { encodeZip } from '../test/factories/archives';
import { chooseFiles, createFile, createRideFile } from './support/activityControls';
import { getButton, interceptOperation } from './support/appControls';
import { expect, test } from './support/fixtures';
import { createStravaArchive, openFileInApp } from './support/importControls';

test('a Strava export that another app opens gives rides of the types in its index', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const page = await openApp(rider);

  await openFileInApp(page, createStravaArchive(['E-Bike Ride', 'Run', 'Virtual Ride', 'Ride']));

  await expect(page.getByRole('heading', { name: '3 rides imported' })).toBeVisible();
  const { items } = await rider.get('/v1/activities');
  expect(items.map(activity => activity.rideType)).toEqual(['standard', 'virtual', 'ebike']);
});

test('a Garmin export gives the ride in its inner ZIP', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { screen: 'Import' });
  const innerZip = encodeZip({ 'rider_1.gpx': createRideFile('').buffer });

  await chooseFiles(page, [
    createFile('garmin.zip', encodeZip({ 'DI_CONNECT/Part1.zip': innerZip })),
  ]);

  await expect(page.getByRole('heading', { name: '1 ride imported' })).toBeVisible();
});

test('a double tap on "Import the remaining files" imports them all', async ({
  createRider,
  openApp,
}) => {
  const page = await openApp(await createRider(), { screen: 'Import' });
  await interceptOperation(page, 'createActivity', route =>
    route.fulfill({ status: 500, json: {} }),
  );
  await chooseFiles(page, [createStravaArchive(['Ride', 'Ride', 'Ride'])]);
  const resumeButton = getButton(page, 'Import the remaining 3 files');
  await resumeButton.waitFor();
  let releaseUploads;
  const uploadsReleased = new Promise(resolve => (releaseUploads = resolve));
  await interceptOperation(page, 'createActivity', route =>
    uploadsReleased.then(() => route.continue()),
  );

  await resumeButton.dblclick({ delay: 100 });
  releaseUploads();

  await expect(page.getByRole('heading', { name: '3 rides imported' })).toBeVisible();
});
