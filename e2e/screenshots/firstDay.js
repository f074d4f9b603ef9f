import { SMALL_TOWN } from '../support/productionFixtures';
import { addMatchingActivity } from '../support/rides';

export { test } from '../support/productionFixtures';

function createNewRider({ createRider }) {
  return createRider({ displayName: 'Noa', area: 'Ehime', homeTown: SMALL_TOWN });
}

async function createActiveRider(fixtures) {
  const rider = await createNewRider(fixtures);
  await addMatchingActivity(rider);
  return rider;
}

async function createExcludedRider(fixtures) {
  const rider = await createNewRider(fixtures);
  const { id } = await addMatchingActivity(rider);
  await rider.patch(`/v1/activities/${id}`, { isExcludedFromMatching: true });
  return rider;
}

function createForeignRider({ createRider }) {
  return createRider({ countryCode: 'US', area: 'Vermont', units: 'imperial' });
}

async function openUnsubscribePage({ page, rider, backend }) {
  await rider.patch('/v1/me/notification-settings', { rideMatchMail: true });
  const [{ token }] = await backend.queryRows(
    'SELECT unsubscribe_token AS token FROM match_mail_subscriptions WHERE user_id = $1',
    [rider.id],
  );
  await page.goto(`${backend.apiUrl}/unsubscribe?token=${token}`);
}

async function findFirstRide({ page, t }) {
  await page.getByRole('button', { name: t('firstRide:title') }).click();
  await page.getByRole('button', { name: t('firstRide:submit') }).click();
}

function openTab(textKey) {
  return ({ page, t }) =>
    page
      .getByRole('tab', { name: t(textKey) })
      .first()
      .click();
}

const NEW_RIDER_SCENARIOS = [
  { name: 'home', isFullHeight: true },
  { name: 'discover', screen: 'Discover' },
  { name: 'first-ride', steps: findFirstRide },
  { name: 'routes', screen: 'Routes' },
  { name: 'challenges', screen: 'Compete' },
  { name: 'route-challenges', screen: 'Compete', steps: openTab('challenges:kinds.route.tab') },
  { name: 'battles', screen: 'Compete', params: { section: 'battles' } },
  { name: 'leaderboard', screen: 'Compete', params: { section: 'leaderboard' } },
  { name: 'points', screen: 'PointsHistory' },
  { name: 'you', screen: 'You' },
  { name: 'fitness', screen: 'Fitness' },
  { name: 'activities', screen: 'Activities' },
  { name: 'import', screen: 'Import' },
  { name: 'friends', screen: 'Friends' },
  { name: 'my-rides', screen: 'MyRides' },
  { name: 'my-routes', screen: 'MyRoutes' },
  { name: 'badges', screen: 'Badges' },
  { name: 'inbox', screen: 'Inbox' },
  { name: 'notification-settings', screen: 'NotificationSettings' },
  { name: 'unsubscribe', steps: openUnsubscribePage },
];

export const scenarios = [
  ...NEW_RIDER_SCENARIOS.map(scenario => ({ ...scenario, login: createNewRider })),
  { name: 'routes-outside-japan', login: createForeignRider, screen: 'Routes' },
  { name: 'home-after-first-ride', login: createActiveRider, isFullHeight: true },
  { name: 'home-all-left-out', login: createExcludedRider },
];
