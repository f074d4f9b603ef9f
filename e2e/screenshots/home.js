import { inviteToLongNamedRide } from '../support/longestTexts';
import { addMatchingActivity, publishRide } from '../support/rides';
import { createTown } from '../support/towns';

function createActiveLogin(settings, activityFields) {
  return async ({ createRider }) => {
    const rider = await createRider(settings);
    await addMatchingActivity(rider, activityFields);
    return rider;
  };
}

async function createInvitedRider({ createRider }) {
  const rider = await createRider();
  const organiser = await createRider({ displayName: 'Kenji' });
  await publishRide(organiser, {
    title: 'North and back',
    visibility: 'friends',
    inviteeIds: [rider.id],
  });
  return rider;
}

async function createOutpacedRider({ createRider }) {
  const town = createTown(createRider);
  await town.publishLocalRide({ title: 'Race pace', paceMinKmh: 31, paceMaxKmh: 35 });
  await town.publishLocalRide({ title: 'Saturday chain gang', paceMinKmh: 29, paceMaxKmh: 32 });
  return town.createActiveResident();
}

async function createRiderWithLastSeat({ createRider }) {
  const town = createTown(createRider);
  await town.publishLocalRide({ title: 'North and back', capacity: 2 });
  await town.publishLocalRide({ title: 'River loop', paceMaxKmh: 29 });
  return town.createActiveResident();
}

async function loseLastSeat({ page, t, rider, createRider }) {
  const { hero } = await rider.get('/v1/recommendations');
  await (await createRider({ displayName: 'Mika' })).post(`/v1/rides/${hero.id}/join`);
  await page.getByRole('button', { name: t('rides:join.action') }).click();
}

function pressButton(textKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(textKey) }).click();
}

const countryLogin = createActiveLogin({ area: null });
const remoteLogin = createActiveLogin({ area: 'Okinawa' });

export const scenarios = [
  { name: 'home' },
  { name: 'all-sections', isFullHeight: true },
  { name: 'by-score', steps: pressButton('home:sortBy.score') },
  {
    name: 'score',
    steps: ({ page }) =>
      page.getByTestId('ride-hero').getByRole('button', { name: /100/ }).last().click(),
  },
  { name: 'none-fits', login: createOutpacedRider, isFullHeight: true },
  { name: 'last-seat-lost', login: createRiderWithLastSeat, steps: loseLastSeat },
  { name: 'country-only', login: countryLogin },
  { name: 'home-town', login: countryLogin, steps: pressButton('rides:origin.setHomeTown') },
  { name: 'no-activities', login: 'new' },
  { name: 'no-activities-invited', login: createInvitedRider },
  { name: 'eased-pace', login: 'returning' },
  { name: 'imperial', login: 'us' },
  { name: 'long-names', login: inviteToLongNamedRide },
  { name: 'no-matches', login: createActiveLogin({}, { distanceKm: 10 }) },
  { name: 'outside-radius', login: remoteLogin },
  {
    name: 'travel-radius',
    login: remoteLogin,
    steps: pressButton('rides:travelRadius.widen'),
  },
  {
    name: 'joined',
    login: createActiveLogin(),
    steps: pressButton('rides:join.action'),
  },
  { name: 'loading', loading: ['getHome'] },
  { name: 'error', failing: ['getHome'] },
  { name: 'offline', isOffline: true },
];
