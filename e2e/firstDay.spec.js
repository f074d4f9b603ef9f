import { enterRide } from './support/activityControls';
import { getButton } from './support/appControls';
import { expect } from './support/fixtures';
import { SMALL_TOWN, test } from './support/productionFixtures';
import { addMatchingActivity, publishRide } from './support/rides';
import { planRide, publishPlan } from './support/wizard';

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

// The walk needs a database without rides, so it precedes the test that publishes one.
test('the first rider of a small town finds a next step on every tab', async ({
  openApp,
  readMailedCode,
}) => {
  test.slow();
  const page = await openApp(null);

  await test.step('signs in with a mailed code', async () => {
    await page.getByLabel('Email address').fill('noa@example.com');
    await getButton(page, 'Send me a code').click();
    await expect(page.getByLabel('6-digit code')).toBeFocused();
    await page.keyboard.type(readMailedCode('noa@example.com'));
  });

  await test.step('finds the home town', async () => {
    await page.getByRole('textbox', { name: 'Name' }).fill('Noa');
    await page.getByRole('button', { name: 'Prefecture' }).click();
    await page.getByPlaceholder('Search').fill('Ehime');
    await page.getByRole('radio', { name: 'Ehime' }).click();
    await page.getByRole('button', { name: 'Home town' }).click();
    await page.keyboard.type(SMALL_TOWN.name);
    await page.getByRole('button', { name: SMALL_TOWN.name }).first().click();
    await getButton(page, 'Continue').click();
    await getButton(page, "I'll do this later").click();
  });

  await test.step('Home asks for rides, and offers a route and a challenge', async () => {
    await expectText(page, 'Add rides to get recommendations');
    await expectText(page, 'Invite a friend');
    await expectText(page, 'Shimanami Kaido');
    await expectText(page, 'First spin');
  });

  await test.step('Discover offers to create a ride', async () => {
    await openTab(page, 'Discover');
    await expectText(page, 'No rides planned yet');
  });

  await test.step('Routes lists the catalogue', async () => {
    await openTab(page, 'Routes');
    await expectText(page, 'Biwaichi');
  });

  await test.step('Compete has challenges, and explains its empty sections', async () => {
    await openTab(page, 'Compete');
    await expect(page.getByTestId('challenge-list').getByText('The Monthly 200')).toBeVisible();
    await openTab(page, 'Battles');
    await expectText(page, 'Stake points against a friend');
    await openTab(page, 'Leaderboard');
    await expectText(page, "It's just you so far");
  });

  await test.step('each list under You explains why it is empty', async () => {
    await openTab(page, 'You');
    for (const [tileName, expectedText] of [
      ['Activities', 'No activities yet'],
      ['Friends', 'No friends here yet'],
      ['My rides', 'No rides coming up'],
    ]) {
      await getButton(page, tileName).click();
      await expectText(page, expectedText);
      await getButton(page, 'Back').click();
    }
  });

  await test.step('a first ride completes a challenge', async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Enter a ride manually').click();
    await enterRide(page, { distance: '40', hours: '2' });
    await expectText(page, 'Challenge complete');
    await getButton(page, 'Done').click();
  });

  await test.step("Home gives the rider's time on the nearest route", async () => {
    await expectText(page, 'No rides fit you just yet');
    await expect(page.getByRole('button', { name: 'Shimanami Kaido' })).toContainText(/\d\sh/);
  });

  await test.step('publishes the first ride, on a curated route', async () => {
    await planRide(page, async () => {
      await openTab(page, 'Curated');
      await page.getByRole('radio', { name: /Shimanami/ }).click();
    });
    await publishPlan(page);
    await expectText(page, 'Invite someone to get it going');
  });
});

test('a rider who asks for it on Home is mailed the first ride that fits, and unsubscribes', async ({
  backend,
  createRider,
  listMail,
  openApp,
}) => {
  const rider = await createRider({ area: 'Ehime', homeTown: SMALL_TOWN });
  await addMatchingActivity(rider);
  const getSettings = () => rider.get('/v1/me/notification-settings');
  const getLatestMail = () => listMail(rider.profile.email).at(-1);
  const page = await openApp(rider);

  await page.getByRole('switch', { name: 'Email me when a ride fits' }).click();
  await expect.poll(getSettings).toMatchObject({ rideMatchMail: true });
  await publishRide(await createRider(), {
    title: 'Oda river loop',
    meetLat: SMALL_TOWN.lat,
    meetLon: SMALL_TOWN.lon,
  });

  await expect.poll(() => getLatestMail().text).toContain('Oda river loop');

  const { pathname, search } = new URL(getLatestMail().headers.get('list').unsubscribe.url);
  await page.goto(backend.apiUrl + pathname + search);
  await getButton(page, 'Unsubscribe').click();

  await expectText(page, "You're unsubscribed");
  expect(await getSettings()).toMatchObject({ rideMatchMail: false });
});
