import { chooseFiles, createRideFile } from './support/activityControls';
import { restartApp, setOffline, waitUntilStored } from './support/appControls';
import { expect, test } from './support/fixtures';
import { addMatchingActivity, MS_PER_DAY } from './support/rides';
import { createTown } from './support/towns';

const getHero = page => page.getByTestId('ride-hero');
const getJoinButton = page => page.getByRole('button', { name: 'Join', exact: true });
const getRideCard = (page, ride) => page.getByRole('button', { name: ride.title });

test('shows no ride to a rider without activities', async ({ createRider, openApp }) => {
  const page = await openApp(await createRider());

  await expect(page.getByText('Add rides to get recommendations')).toBeVisible();
  await expect(page.getByText('km/h')).toHaveCount(0);
});

test('a new rider imports files, gets a hero that they can hold, and joins it', async ({
  createRider,
  openApp,
}) => {
  const town = createTown(createRider);
  // The files average 20 km/h on rolling roads. The steep ride has the higher score, which ignores
  // climbing, and a forecast of about 14 km/h.
  await town.publishLocalRide({ paceMinKmh: 19, paceMaxKmh: 21, elevationGainM: 1800 });
  const evenRide = await town.publishLocalRide({
    paceMinKmh: 21,
    paceMaxKmh: 25,
    elevationGainM: 50,
  });
  const page = await openApp(await town.createResident());
  await page.getByRole('button', { name: 'Import rides' }).click();
  await chooseFiles(
    page,
    [1, 3, 5].map(ageDays => createRideFile(`${ageDays}.gpx`, ageDays)),
  );
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getHero(page)).toContainText('On your pace');

  await getJoinButton(page).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Next ride' })).toContainText(evenRide.title);
});

for (const loginKey of ['regular', 'returning', 'us']) {
  test(`the ${loginKey} demo rider's hero is not too hard`, async ({
    signInDemoRider,
    openApp,
  }) => {
    const page = await openApp(await signInDemoRider(loginKey, { language: 'en' }));

    await expect(getHero(page)).toContainText(/On your pace|Easy for you|A stretch/);
  });
}

test('says that none fits when every ride is too hard', async ({ createRider, openApp }) => {
  const town = createTown(createRider);
  const ride = await town.publishLocalRide({ paceMinKmh: 30, paceMaxKmh: 32 });

  const page = await openApp(await town.createActiveResident());

  await expect(page.getByText('None of these fits you yet')).toBeVisible();
  await expect(getRideCard(page, ride)).toContainText('5 km/h faster than you');
});

test('the hero stays, marked full, when its last seat is lost', async ({
  createRider,
  openApp,
}) => {
  const town = createTown(createRider);
  const ride = await town.publishLocalRide({ capacity: 2 });
  await town.publishLocalRide({ paceMaxKmh: 29 });
  const page = await openApp(await town.createActiveResident());
  await expect(getHero(page)).toContainText(ride.title);
  await (await createRider()).post(`/v1/rides/${ride.id}/join`);

  await getJoinButton(page).click();

  await expect(getHero(page)).toContainText('This ride is full.');
  await expect(getHero(page)).toContainText(ride.title);
  await expect(getJoinButton(page)).toBeDisabled();
});

test('a ride that clashes with a joined one is labelled, below the hero', async ({
  createRider,
  openApp,
}) => {
  const town = createTown(createRider);
  const rider = await town.createActiveResident();
  const joinedRide = await town.publishLocalRide();
  const clashingRide = await town.publishLocalRide();
  const laterRide = await town.publishLocalRide({
    startAt: new Date(Date.now() + 8 * MS_PER_DAY).toISOString(),
  });
  await rider.post(`/v1/rides/${joinedRide.id}/join`);

  const page = await openApp(rider);

  await expect(getHero(page)).toContainText(laterRide.title);
  await expect(getRideCard(page, clashingRide)).toContainText(`Clashes with ${joinedRide.title}`);
});

test("a profile with only a country measures from the phone's position once it is given", async ({
  createRider,
  openApp,
}) => {
  const town = createTown(createRider);
  await town.publishLocalRide();
  const rider = await createRider({ area: null, travelRadiusKm: 25 });
  await addMatchingActivity(rider);
  const page = await openApp(rider, {
    permissions: ['geolocation'],
    geolocation: { latitude: town.position.lat, longitude: town.position.lon },
  });

  await page.getByRole('button', { name: 'Set your home town' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(getHero(page)).toContainText('11 km from home');
});

test('the hero opens offline after a restart', async ({ createRider, openApp }) => {
  const town = createTown(createRider);
  const ride = await town.publishLocalRide();
  const page = await openApp(await town.createActiveResident());
  await waitUntilStored(page, ride.title);
  await setOffline(page, true);
  await restartApp(page);

  await getRideCard(page, ride).click();

  await expect(page.getByText('1 of 8 riders')).toBeVisible();
});
