import { addMatchingActivity } from '../support/rides';

export { test } from '../support/productionFixtures';

const SETTINGS = {
  displayName: 'Noa',
  area: 'Ehime',
  homeTown: { name: 'Uchiko', lat: 33.55, lon: 132.65 },
};

function createNewRider({ createRider }) {
  return createRider(SETTINGS);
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

const NEW_RIDER_SCENARIOS = [
  { name: 'home', isFullHeight: true },
  { name: 'discover', screen: 'Discover' },
  { name: 'routes', screen: 'Routes' },
  { name: 'challenges', screen: 'Compete' },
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
];

export const scenarios = [
  ...NEW_RIDER_SCENARIOS.map(scenario => ({ ...scenario, login: createNewRider })),
  { name: 'routes-outside-japan', login: createForeignRider, screen: 'Routes' },
  { name: 'home-after-first-ride', login: createActiveRider, isFullHeight: true },
  { name: 'home-all-left-out', login: createExcludedRider },
];
