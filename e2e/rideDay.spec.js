import { restartApp, setOffline, waitUntilStored } from './support/appControls';
import { expect, test } from './support/fixtures';
import { createFinishedRide, createJoinedRide } from './support/rideDays';

const MS_PER_HOUR = 3_600_000;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const buildRideOptions = ride => ({ screen: 'RideDetail', params: { rideId: ride.id } });

test("an announcement reaches a rider's Home, and stays there offline", async ({
  createRider,
  openApp,
}) => {
  const startAt = new Date(Date.now() + 2 * MS_PER_HOUR);
  const { organiser, rider, ride } = await createJoinedRide(createRider, { startAt });
  const riderPage = await openApp(rider);
  const organiserPage = await openApp(organiser, buildRideOptions(ride));

  await getButton(organiserPage, 'Post an announcement').click();
  await organiserPage.getByRole('textbox').fill('Meet at the north exit');
  await getButton(organiserPage, 'Post and send').click();
  await expect(riderPage.getByTestId('ride-day-hero')).toContainText('north exit');
  await waitUntilStored(riderPage, 'north exit');
  await setOffline(riderPage, true);
  await restartApp(riderPage);

  await expect(riderPage.getByTestId('ride-day-hero')).toContainText('north exit');
});

test('a rider sees a pending weather call, and then its result', async ({
  createRider,
  openApp,
}) => {
  const { organiser, rider, ride } = await createJoinedRide(createRider, {
    weatherCallLeadMinutes: 600,
  });
  const riderPage = await openApp(rider, buildRideOptions(ride));
  await expect(riderPage.getByText("We'll email you Kenji's decision.")).toBeVisible();

  await getButton(await openApp(organiser, buildRideOptions(ride)), 'We ride').click();

  await expect(riderPage.getByText('Kenji checked the weather')).toBeVisible();
});

test('the count of an open ride updates for a rider who has not joined', async ({
  createRider,
  openApp,
}) => {
  const { ride } = await createJoinedRide(createRider, { visibility: 'public', meetLat: 20 });
  const page = await openApp(await createRider(), buildRideOptions(ride));
  await expect(page.getByText('2 of 8 riders')).toBeVisible();

  await (await createRider()).post(`/v1/rides/${ride.id}/join`);

  await expect(page.getByText('3 of 8 riders')).toBeVisible({ timeout: 45_000 });
});

test('a rider enters the time of a finished ride, and sees it beside the forecast', async ({
  backend,
  createRider,
  openApp,
}) => {
  const page = await openApp((await createFinishedRide({ backend, createRider })).rider);
  // A summary follows the entry only when it counts for a challenge, which depends on the date.
  await page.addLocatorHandler(getButton(page, 'Done'), button => button.click());

  await getButton(page, 'Enter it').click();
  await page.getByLabel('Minutes').fill('100');
  await page.getByRole('button', { name: 'Save' }).click();

  // The ride is 50 km long, and the rider's only earlier activity was flat, at 25 km/h.
  await expect(page.getByRole('button', { name: 'We expected' })).toContainText(
    /30\.0We expected2[34]\.\d/,
  );
});
