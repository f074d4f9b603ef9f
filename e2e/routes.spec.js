import { readFile } from 'node:fs/promises';
import { gpx as convertGpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { decodeRouteFile } from '../src/activityFiles/decodeRouteFile';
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
