import { inviteToLongNamedRide } from '../support/longestTexts';
import { createTown } from '../support/towns';

const CAMERA_ANIMATION_MS = 1500;
const TAB_BAR_CLEARANCE = 100;

const remoteLogin = ({ createRider }) => createRider({ area: 'Okinawa' });
const openMap = ({ page, t }) => page.getByRole('tab', { name: t('rides:discover.map') }).click();

async function openSettledMap({ page, t }) {
  await openMap({ page, t });
  await page.getByRole('button', { name: t('loading') }).waitFor({ state: 'hidden' });
  await page
    .locator('[data-testid=map][aria-busy=true]:visible')
    .last()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(CAMERA_ANIMATION_MS);
  return page.mouse;
}

async function panMap(context) {
  const mouse = await openSettledMap(context);
  await mouse.move(60, 300);
  await mouse.down();
  await mouse.move(90, 340, { steps: 5 });
  await mouse.up();
}

async function selectWesternmostPin(context) {
  const mouse = await openSettledMap(context);
  await mouse.click(32, 575);
}

async function createRiderWithSharedPin({ createRider }) {
  const town = createTown(createRider);
  await town.publishLocalRide({ title: 'North and back' });
  await town.publishLocalRide({ title: 'Café spin', paceMinKmh: 18, paceMaxKmh: 22 });
  await town.publishLocalRide({ title: 'Race pace', paceMinKmh: 31, paceMaxKmh: 35 });
  return town.createActiveResident();
}

/** The camera centers the only pin in the part of the map above the tab bar. */
async function selectOnlyPin(context) {
  const mouse = await openSettledMap(context);
  const { x, y, width, height } = await context.page.getByTestId('map').last().boundingBox();
  await mouse.click(x + width / 2, y + (height - TAB_BAR_CLEARANCE) / 2);
}

function openDateFilter({ page, t }) {
  return page.getByRole('button', { name: t('rides:discover.date.title'), exact: true }).click();
}

async function sortByFit({ page, t }) {
  await page.getByRole('button', { name: t('rides:discover.sort.title'), exact: true }).click();
  await page.getByRole('radio', { name: t('rides:discover.sort.fit') }).click();
}

async function filterNearMe({ page, t }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.44, longitude: 139.64 });
  await page.getByRole('button', { name: t('rides:discover.nearMe') }).click();
  await openDateFilter({ page, t });
  await page.getByRole('radio', { name: t('rides:discover.date.nextWeekend') }).click();
}

function openFirstRideSheet({ page, t }) {
  return page.getByRole('button', { name: t('firstRide:title') }).click();
}

async function findFirstRide({ page, t }) {
  await openFirstRideSheet({ page, t });
  await page.getByRole('button', { name: t('firstRide:submit') }).click();
  await page.getByRole('heading', { name: t('ridePlan:tags.beginners') }).waitFor();
}

export const scenarios = [
  { name: 'list' },
  { name: 'no-activities', login: 'new' },
  { name: 'first-ride-questions', login: 'new', screen: 'Home', steps: openFirstRideSheet },
  {
    name: 'first-ride',
    login: ({ createRider }) => createRider({ isOnboarded: false }),
    screen: 'OnboardingRides',
    steps: findFirstRide,
  },
  { name: 'imperial', login: 'us' },
  { name: 'long-names', login: inviteToLongNamedRide, steps: sortByFit },
  { name: 'none-nearby', login: remoteLogin },
  { name: 'country-only', login: ({ createRider }) => createRider({ area: null }) },
  { name: 'map', steps: openMap },
  { name: 'map-selected', steps: selectWesternmostPin },
  { name: 'map-shared-pin', login: createRiderWithSharedPin, steps: selectOnlyPin },
  { name: 'map-moved', steps: panMap },
  { name: 'map-empty', login: remoteLogin, steps: openMap },
  { name: 'map-loading', loading: ['listRidePins'], steps: openMap },
  { name: 'map-error', failing: ['listRidePins'], steps: openMap },
  {
    name: 'location-denied',
    steps: ({ page, t }) => page.getByRole('button', { name: t('rides:discover.nearMe') }).click(),
  },
  { name: 'date-filter', steps: openDateFilter },
  { name: 'filtered', steps: filterNearMe },
  {
    name: 'no-matches',
    login: 'new',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('rides:discover.onMyPace') }).click(),
  },
  { name: 'loading', loading: ['listRides'] },
  { name: 'error', failing: ['listRides'] },
  { name: 'offline', isOffline: true },
].map(scenario => ({ screen: 'Discover', ...scenario }));
