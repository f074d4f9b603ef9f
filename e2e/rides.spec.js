import { openScreen, restartApp, setOffline, waitUntilStored } from './support/appControls';
import { expect, test } from './support/fixtures';
import { publishRide } from './support/rides';

const MS_PER_MINUTE = 60_000;

const getJoinButton = page => page.getByRole('button', { name: 'Join', exact: true });
const getRideCard = (page, ride) => page.getByRole('button', { name: ride.title });

/** Starts before the demo rides, so that Discover lists it first. */
function publishImminentRide(organiser, fields) {
  return publishRide(organiser, {
    startAt: new Date(Date.now() + 10 * MS_PER_MINUTE).toISOString(),
    ...fields,
  });
}

async function expectOfflineRide(page, ride) {
  await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
  await expect(page.getByTestId('offline-banner').last()).toContainText('updated');
  await expect(page.getByTestId('route-line').last().locator('path').first()).toHaveAttribute(
    'd',
    /L/,
  );
}

test('taking the last place disables Join for the next rider', async ({ createRider, openApp }) => {
  const [organiser, second, third, fourth] = await Promise.all(
    Array.from({ length: 4 }, () => createRider()),
  );
  const { id: rideId } = await publishRide(organiser, { capacity: 3 });
  await second.post(`/v1/rides/${rideId}/join`);

  const thirdPage = await openApp(third, { screen: 'RideDetail', params: { rideId } });
  await getJoinButton(thirdPage).click();
  await expect(thirdPage.getByText('3 of 3 riders')).toBeVisible();
  const fourthPage = await openApp(fourth, { screen: 'RideDetail', params: { rideId } });

  await expect(getJoinButton(fourthPage)).toBeDisabled();
  await expect(fourthPage.getByText('This ride is full.')).toBeVisible();
});

test('Discover hides a friends-only ride from a non-friend', async ({ createRider, openApp }) => {
  const organiser = await createRider();
  const friendsRide = await publishImminentRide(organiser, { visibility: 'friends' });
  const laterPublicRide = await publishImminentRide(organiser);

  const page = await openApp(await createRider(), { screen: 'Discover' });

  await expect(getRideCard(page, laterPublicRide)).toBeVisible();
  await expect(getRideCard(page, friendsRide)).toHaveCount(0);
});

test.describe('offline', () => {
  test('a viewed ride shows its details, with Join disabled until reconnection', async ({
    createRider,
    openApp,
  }) => {
    const ride = await publishImminentRide(await createRider(), { description: 'Bring lights' });
    const page = await openApp(await createRider(), { screen: 'Discover' });
    await getRideCard(page, ride).click();
    await waitUntilStored(page, ride.description);
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await setOffline(page, true);
    await getRideCard(page, ride).click();

    await expect(page.getByText(ride.description)).toBeVisible();
    await expect(getJoinButton(page)).toBeDisabled();
    await expect(page.getByText("You're offline")).toBeVisible();
    await setOffline(page, false);
    await expect(getJoinButton(page)).toBeEnabled();
  });

  test('a ride seen only in a list opens after a restart', async ({ createRider, openApp }) => {
    const ride = await publishImminentRide(await createRider());
    const page = await openApp(await createRider(), { screen: 'Discover' });
    await waitUntilStored(page, ride.title);

    await setOffline(page, true);
    await restartApp(page);
    await page.getByRole('tab', { name: 'Discover' }).click();
    await getRideCard(page, ride).click();

    await expectOfflineRide(page, ride);
    await expect(getJoinButton(page)).toBeDisabled();
    await expect(page.getByText("You're offline")).toBeVisible();
  });

  test('Join works once the network returns after an offline restart', async ({
    createRider,
    openApp,
  }) => {
    const ride = await publishImminentRide(await createRider());
    const page = await openApp(await createRider(), { screen: 'Discover' });
    await waitUntilStored(page, ride.title);
    await setOffline(page, true);
    await restartApp(page);
    await openScreen(page, 'RideDetail', { rideId: ride.id });

    await setOffline(page, false);
    await getJoinButton(page).click();

    await expect(page.getByRole('button', { name: 'Leave', exact: true })).toBeVisible();
  });

  test('an unreachable server disables Join until it answers again', async ({
    backend,
    createRider,
    openApp,
  }) => {
    const ride = await publishImminentRide(await createRider());
    const page = await openApp(await createRider(), { screen: 'Discover' });
    await waitUntilStored(page, ride.title);

    await page.route(`${backend.apiUrl}/**`, route => route.abort());
    await getRideCard(page, ride).click();

    await expect(page.getByText("You're offline")).toBeVisible();
    await page.unrouteAll();
    await expect(getJoinButton(page)).toBeEnabled();
  });

  test('a joined ride that was never opened is complete after a restart', async ({
    createRider,
    openApp,
  }) => {
    const ride = await publishRide(await createRider(), { description: 'Bring lights' });
    const rider = await createRider();
    await rider.post(`/v1/rides/${ride.id}/join`);
    const page = await openApp(rider);
    await waitUntilStored(page, ride.description);

    await setOffline(page, true);
    await restartApp(page);
    await getRideCard(page, ride).click();

    await expectOfflineRide(page, ride);
    await expect(page.getByText(ride.description)).toBeVisible();
  });
});

test.describe('a link received while signed out', () => {
  // The preview's Google button signs in with this ID token.
  test.beforeEach(({ signInDemoRider }) =>
    signInDemoRider('preview-google', { isOnboarded: true }),
  );

  async function openLinkAndSignIn(openApp, ride) {
    const page = await openApp(null, { link: `ashinami://rides/${ride.id}` });
    await page.getByRole('button', { name: 'Google' }).click();
    return page;
  }

  test('opens the ride after sign-in', async ({ createRider, openApp }) => {
    const ride = await publishRide(await createRider());

    const page = await openLinkAndSignIn(openApp, ride);

    await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
  });

  test('does not reveal a friends-only ride', async ({ createRider, openApp }) => {
    const ride = await publishRide(await createRider(), { visibility: 'friends' });

    const page = await openLinkAndSignIn(openApp, ride);

    await expect(page.getByText("This ride isn't available")).toBeVisible();
    await expect(page.getByText(ride.title)).toHaveCount(0);
  });
});
