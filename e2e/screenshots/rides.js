import { findRideParams, publishRide } from '../support/rides';

function openRide(title, screen = 'RideDetail') {
  return { screen, params: ({ rider }) => findRideParams(rider, title) };
}

function pressButton(textKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(textKey) }).click();
}

async function publishLongNamedRide({ createRider }) {
  const organiser = await createRider({ displayName: 'Maximiliana Featherstonehaughs' });
  const ride = await publishRide(organiser, {
    title: 'The very long way round to the bakery that everyone mentions',
    meetLabel: 'Tokyo Station, Marunouchi North Exit, beside the taxi rank',
    paceMinKmh: 38,
    paceMaxKmh: 40,
  });
  return { rideId: ride.id };
}

export const scenarios = [
  { name: 'detail', ...openRide('Miura coast loop') },
  { name: 'detail-whole', ...openRide('Around Kasumigaura'), isFullHeight: true },
  {
    name: 'score',
    ...openRide('Yabitsu Pass and Miyagase'),
    steps: ({ page }) => page.getByRole('button', { name: /100/ }).click(),
  },
  { name: 'share', ...openRide('Miura coast loop'), steps: pressButton('rides:share.title') },
  { name: 'joined', ...openRide('Tama River to Hamura') },
  { name: 'leave', ...openRide('Tama River to Hamura'), steps: pressButton('rides:leave.action') },
  { name: 'invited', ...openRide('Kazahari Pass day out') },
  { name: 'full', ...openRide('Tama Hills hill repeats') },
  { name: 'organiser', ...openRide('Onekan before work') },
  { name: 'cancel', ...openRide('Onekan before work'), steps: pressButton('rides:cancel.action') },
  { name: 'cancelled', ...openRide('Okutama early start') },
  { name: 'past', ...openRide('Miura tuna run') },
  { name: 'offline', ...openRide('Miura coast loop'), isOffline: true },
  { name: 'loading', ...openRide('Miura tuna run'), loading: ['getRide'] },
  { name: 'error', ...openRide('Miura coast loop'), failing: ['getRide'] },
  { name: 'unavailable', screen: 'RideDetail', params: { rideId: 'unknown' } },
  { name: 'long-names', screen: 'RideDetail', params: publishLongNamedRide, isFullHeight: true },
  { name: 'participants', ...openRide('Onekan before work', 'RideParticipants') },
  { name: 'my-upcoming', screen: 'MyRides' },
  { name: 'my-invited', screen: 'MyRides', params: { section: 'invited' } },
  { name: 'my-past', screen: 'MyRides', params: { section: 'past' } },
  { name: 'my-empty', screen: 'MyRides', login: 'new' },
];
