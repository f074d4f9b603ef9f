import { chooseFiles, createFile } from './support/activityControls';
import { expect, test } from './support/fixtures';

// A tenth of a degree of latitude is 11.1 km.
const GPX_TEXT = `<gpx version="1.1"><trk><trkseg>
  <trkpt lat="35.3" lon="139.2"><ele>100</ele></trkpt>
  <trkpt lat="35.4" lon="139.2"><ele>760</ele></trkpt>
</trkseg></trk></gpx>`;

async function uploadLine(page) {
  await page.getByText('Upload GPX').click();
  await chooseFiles(page, [createFile('pass.gpx', GPX_TEXT)], 'Choose a file');
  await page.getByRole('button', { name: 'Use this line' }).click();
}

async function saveForm(page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Route saved')).toBeVisible();
}

async function listPublishedRoutes(rider) {
  return (await rider.get('/v1/curated-routes', { limit: 100 })).items;
}

test('a curator turns an overview into an exact track with a GPX file', async ({
  signInDemoRider,
  openApp,
}) => {
  const curator = await signInDemoRider('curator', { language: 'en' });
  const page = await openApp(curator, { screen: 'AdminRoutes' });

  await page.getByRole('button', { name: /Yabitsu Pass/ }).click();
  await page.getByLabel('Tagline').fill('Now with every bend.');
  await page.getByRole('button', { name: 'Make it an exact track' }).click();
  await page.getByRole('button', { name: 'Draw or upload instead' }).click();
  await uploadLine(page);
  await saveForm(page);

  expect(await listPublishedRoutes(curator)).toContainEqual(
    expect.objectContaining({
      tagline: 'Now with every bend.',
      isOverview: false,
      distanceKm: expect.closeTo(11.1, 1),
      elevationGainM: 660,
    }),
  );
});

test('a curator creates and publishes a route', async ({
  createRider,
  signInDemoRider,
  openApp,
}) => {
  const curator = await signInDemoRider('curator', { language: 'en' });
  const page = await openApp(curator, { screen: 'AdminRoutes' });

  await page.getByRole('button', { name: 'New route' }).click();
  await page.getByRole('button', { name: 'Add the line' }).click();
  await uploadLine(page);
  await page.getByRole('switch', { name: 'Published' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Tanzawa climb');
  await page.getByRole('tab', { name: 'Japanese' }).click();
  await page.getByLabel('Name', { exact: true }).fill('丹沢ヒルクライム');
  await saveForm(page);

  const routes = await listPublishedRoutes(await createRider());
  expect(routes.map(route => route.name)).toContain('Tanzawa climb');
});
