import { createFinishedRide, createJoinedRide } from '../support/rideDays';
import { findRideParams } from '../support/rides';

const MS_PER_MINUTE = 60_000;

function openRide(title, { login } = {}) {
  return { screen: 'RideDetail', login, params: ({ rider }) => findRideParams(rider, title) };
}

function pressButton(textKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(textKey), exact: true }).click();
}

async function createRiderBeforeMeeting({ createRider }) {
  const { organiser, rider, ride } = await createJoinedRide(createRider, {
    title: 'Over the three passes and home along the river before dinner',
    meetLabel: 'The bicycle parking behind the bus terminal, Marunouchi north exit',
    startAt: new Date(Date.now() + 52 * MS_PER_MINUTE),
    weatherCallLeadMinutes: 30,
  });
  await organiser.post(`/v1/rides/${ride.id}/announcements`, {
    text: 'The river path is closed, so we take the main road. '.repeat(9),
  });
  return rider;
}

const RIDE_OF_THE_DAY = openRide('Round Miura with the club', { login: 'curator' });
const DUE_WEATHER_CALL = openRide('Enoshima, weather permitting', { login: 'curator' });
const OWN_FINISHED_RIDE = {
  screen: 'RideDetail',
  login: async fixtures => (await createFinishedRide(fixtures)).rider,
  params: async ({ rider }) => {
    const { items } = await rider.get('/v1/me/rides', { section: 'past' });
    return { rideId: items[0].id };
  },
};

export const scenarios = [
  { name: 'home', login: 'curator' },
  { name: 'home-offline', login: 'curator', isOffline: true },
  { name: 'home-long-texts', login: createRiderBeforeMeeting },
  { name: 'announcement', ...RIDE_OF_THE_DAY },
  {
    name: 'announcement-sheet',
    ...RIDE_OF_THE_DAY,
    steps: ({ page }) => page.getByRole('button', { name: 'out at sea' }).click(),
  },
  { name: 'announcement-chat', ...RIDE_OF_THE_DAY, screen: 'RideChat' },
  {
    name: 'announcement-form',
    ...openRide('Onekan before work'),
    steps: pressButton('rideDay:announcement.post'),
  },
  { name: 'plan-sheet', ...RIDE_OF_THE_DAY, steps: pressButton('rideDay:plan.open') },
  { name: 'cancelled-riders', ...openRide('Okutama early start'), screen: 'RideParticipants' },
  { name: 'weather-pending', ...openRide('Miura coast loop'), isFullHeight: true },
  { name: 'weather-due', ...DUE_WEATHER_CALL },
  { name: 'weather-call-off', ...DUE_WEATHER_CALL, steps: pressButton('rideDay:weather.callOff') },
  { name: 'question-home', login: 'us' },
  { name: 'question', ...openRide('Afternoon around Tiburon', { login: 'us' }) },
  { name: 'question-form', login: 'us', steps: pressButton('rideDay:attendance.enter') },
  { name: 'question-absent', ...OWN_FINISHED_RIDE, steps: pressButton('rideDay:attendance.no') },
  { name: 'result', ...openRide('Miura tuna run'), isFullHeight: true },
  { name: 'result-organiser', ...openRide('Arakawa recovery spin') },
  {
    name: 'result-rated',
    ...OWN_FINISHED_RIDE,
    steps: ({ page, t }) =>
      page.getByRole('tab', { name: t('rideDay:pace.ratings.as_advertised') }).click(),
  },
  { name: 'result-loading', ...openRide('Miura tuna run'), loading: ['getRideResult'] },
  { name: 'result-error', ...openRide('Miura tuna run'), failing: ['getRideResult'] },
];
