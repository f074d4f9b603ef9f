import { readFile } from 'node:fs/promises';
import { gpx as convertGpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { decodeRouteFile } from '../src/activityFiles/decodeRouteFile';
import { getButton, setOffline } from './support/appControls';
import { expect, test } from './support/fixtures';

async function findCuratedRoute(rider, name) {
  const { items } = await rider.get('/v1/curated-routes', { limit: 100 });
  return items.find(route => route.name === name);
}

async function exportGpxBytes(page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export GPX' }).click();
  return readFile(await (await downloadPromise).path());
}

test('curated routes are unavailable in the US, and load after switching to JP', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider({ countryCode: 'US', area: null });
  const page = await openApp(rider);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(page.getByRole('heading', { name: 'Not available in your region' })).toBeVisible();

  await page.getByRole('button', { name: 'Change region' }).click();
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByPlaceholder('Search').fill('Japan');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Shimanami Kaido' })).toBeVisible();
});

test('a rider filters by area and reads a route', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider(), { screen: 'Routes' });

  await page.getByRole('button', { name: 'Area' }).click();
  await page.getByRole('radio', { name: 'Nagano' }).click();
  await page.getByRole('button', { name: 'Norikura Echo Line' }).click();

  await expect(page.getByText('Jul to Oct')).toBeVisible();
});

test('an exported exact track, imported again, has the same distance within 0.1%', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const route = await findCuratedRoute(rider, 'Tama Hills Loop');
  const page = await openApp(rider, { screen: 'RouteDetail', params: { routeId: route.id } });

  const source = await decodeRouteFile(await exportGpxBytes(page));
  const importedRoute = await rider.post('/v1/routes', { name: 'Imported', ...source });

  expect(Math.abs(importedRoute.distanceKm / route.distanceKm - 1)).toBeLessThan(0.001);
});

test('another GPX reader sees an exported overview as a route with highlights', async ({
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const route = await findCuratedRoute(rider, 'Lake Yamanaka');
  const page = await openApp(rider, { screen: 'RouteDetail', params: { routeId: route.id } });

  const xmlText = (await exportGpxBytes(page)).toString();
  const { features } = convertGpxToGeoJson(new DOMParser().parseFromString(xmlText, 'text/xml'));

  expect(features.map(feature => feature.properties)).toMatchObject([
    { name: 'Lake Yamanaka', _gpxType: 'rte' },
    { name: 'Kirara' },
    { name: 'Nagaike Water Park' },
  ]);
});

test('dragging along the profile moves a dot on the map', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const route = await findCuratedRoute(rider, 'Tanzawa Loop');
  const page = await openApp(rider, { screen: 'RouteFullMap', params: { routeId: route.id } });
  const profile = page.getByRole('slider');
  const dot = page.getByTestId('map-marker-cursor');
  await profile.click({ position: { x: 45, y: 50 } });
  const startBox = await dot.boundingBox();

  await profile.dragTo(profile, {
    sourcePosition: { x: 45, y: 50 },
    targetPosition: { x: 180, y: 50 },
    steps: 5,
  });

  // The first half of the route runs north.
  await expect.poll(async () => (await dot.boundingBox()).y).toBeLessThan(startBox.y - 100);
});

test('a saved route opens offline after a restart', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const route = await findCuratedRoute(rider, 'Tanzawa Loop');
  await rider.put(`/v1/curated-routes/${route.id}/bookmark`);
  const page = await openApp(rider);
  await page.waitForFunction(() =>
    localStorage.getItem('persist:offlineCache')?.includes('gradientPercent'),
  );

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('tab', { name: 'Routes' }).click();
  await getButton(page, 'My routes').click();
  await page.getByRole('button', { name: /Tanzawa Loop/ }).click();

  await expect(page.getByRole('heading', { name: /^Climb 1/ })).toBeVisible();
});

test('the wizard doubles a one-way route with Out and back', async ({ createRider, openApp }) => {
  const rider = await createRider();
  const route = await findCuratedRoute(rider, 'Norikura Echo Line');
  const page = await openApp(rider, { screen: 'RideWizard', params: { routeId: route.id } });
  await getButton(page, 'Next: date and time').click();
  await getButton(page, 'Next: route').click();

  await getButton(page, 'Out and back').click();

  await expect(page.getByText('41.0', { exact: true })).toBeVisible();
});
