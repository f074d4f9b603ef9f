import { openScreen } from '../support/appControls';
import { inviteToLongNamedRide } from '../support/longestTexts';
import { addMatchingActivity, findRideParams, publishRide } from '../support/rides';

function openRide(title, screen = 'RideDetail') {
  return { screen, params: ({ rider }) => findRideParams(rider, title) };
}

function pressButton(textKey) {
  return ({ page, t }) => page.getByRole('button', { name: t(textKey) }).click();
}

function openLongNamedRide(screen) {
  return {
    screen,
    login: inviteToLongNamedRide,
    params: async ({ rider }) => {
      const { items } = await rider.get('/v1/me/rides', { section: 'invited' });
      return { rideId: items[0].id };
    },
  };
}

/** Opens a new friends-only ride as its invitee, once `prepareRide` has changed it. */
function openPreparedRide(prepareRide, rideFields) {
  return {
    screen: 'RideDetail',
    login: ({ createRider }) => createRider(),
    params: async context => {
      const { rider, createRider } = context;
      const organiser = await createRider({ displayName: 'Kenji' });
      await addMatchingActivity(rider);
      const ride = await publishRide(organiser, {
        title: 'North and back',
        visibility: 'friends',
        inviteeIds: [rider.id],
        ...rideFields,
      });
      await prepareRide?.({ ...context, organiser, ride });
      return { rideId: ride.id };
    },
  };
}

async function joinAndStart({ rider, ride, backend }) {
  await rider.post(`/v1/rides/${ride.id}/join`);
  await backend.queryRows('UPDATE rides SET start_at = now() WHERE id = $1', [ride.id]);
}

/** Only a friend still sees a friends-only ride after being removed from it. */
async function befriendAndRemove({ organiser, rider, ride }) {
  const friendship = await organiser.post('/v1/friendships', { addresseeId: rider.id });
  await rider.post(`/v1/friendships/${friendship.id}/accept`);
  await organiser.delete(`/v1/rides/${ride.id}/participants/${rider.id}`);
}

async function fillLastSeat({ organiser, ride, createRider }) {
  const otherRider = await createRider({ displayName: 'Mika' });
  await organiser.post(`/v1/rides/${ride.id}/invite`, { inviteeIds: [otherRider.id] });
  await otherRider.post(`/v1/rides/${ride.id}/join`);
}

function openScoreSheet({ page }) {
  return page.getByRole('button', { name: /100/ }).click();
}

export const scenarios = [
  { name: 'detail', ...openRide('Miura coast loop') },
  { name: 'detail-whole', ...openRide('Around Kasumigaura'), isFullHeight: true },
  {
    name: 'detail-scrolled',
    ...openRide('Miura coast loop'),
    steps: ({ page, t }) =>
      page
        .getByRole('heading', { name: t('ridePlan:timeline.title') })
        .evaluate(heading => heading.scrollIntoView({ block: 'center' })),
  },
  {
    name: 'score',
    ...openRide('Yabitsu Pass and Miyagase'),
    steps: openScoreSheet,
  },
  {
    name: 'low-score',
    ...openPreparedRide(null, { elevationGainM: 2000, paceMinKmh: 12, paceMaxKmh: 16 }),
    steps: openScoreSheet,
  },
  { name: 'share', ...openRide('Miura coast loop'), steps: pressButton('sharing:ride.title') },
  { name: 'joined', ...openRide('Tama River to Hamura') },
  { name: 'leave', ...openRide('Tama River to Hamura'), steps: pressButton('rides:leave.action') },
  { name: 'invited', ...openRide('Kazahari Pass day out') },
  { name: 'full', ...openRide('Tama Hills hill repeats') },
  { name: 'invited-full', ...openPreparedRide(fillLastSeat, { capacity: 2 }) },
  { name: 'removed', ...openPreparedRide(befriendAndRemove) },
  { name: 'under-way', ...openPreparedRide(joinAndStart) },
  { name: 'organiser', ...openRide('Onekan before work') },
  { name: 'cancel', ...openRide('Onekan before work'), steps: pressButton('rides:cancel.action') },
  { name: 'cancelled', ...openRide('Okutama early start') },
  { name: 'past', ...openRide('Miura tuna run') },
  { name: 'offline', ...openRide('Miura coast loop'), isOffline: true },
  {
    name: 'offline-summary',
    isOffline: true,
    steps: async ({ page, rider }) =>
      openScreen(page, 'RideDetail', await findRideParams(rider, 'Miura coast loop')),
  },
  { name: 'loading', ...openRide('Miura tuna run'), loading: ['getRide'] },
  { name: 'error', ...openRide('Miura coast loop'), failing: ['getRide'] },
  { name: 'error-unlisted', ...openRide('Miura tuna run'), failing: ['getRide'] },
  { name: 'unavailable', screen: 'RideDetail', params: { rideId: 'unknown' } },
  { name: 'long-names', ...openLongNamedRide('RideDetail'), isFullHeight: true },
  { name: 'no-activities', ...openRide('Arakawa coffee ride'), login: 'new', isFullHeight: true },
  { name: 'eased-pace', ...openRide('Miura coast loop'), login: 'returning' },
  { name: 'imperial', ...openRide('Miura coast loop'), login: 'us' },
  {
    name: 'joining',
    ...openRide('Miura coast loop'),
    loading: ['joinRide'],
    steps: pressButton('rides:join.action'),
  },
  { name: 'join-done', ...openPreparedRide(), steps: pressButton('rides:join.action') },
  {
    name: 'join-failed',
    ...openRide('Miura coast loop'),
    failing: ['joinRide'],
    steps: pressButton('rides:join.action'),
  },
  { name: 'participants', ...openRide('Onekan before work', 'RideParticipants') },
  { name: 'participants-long-names', ...openLongNamedRide('RideParticipants') },
  {
    name: 'participants-remove',
    ...openRide('Onekan before work', 'RideParticipants'),
    steps: ({ page, t }) => {
      const name = new RegExp(t('rides:participants.removeLabel', { name: '.+' }));
      return page.getByRole('button', { name }).first().click();
    },
  },
  {
    name: 'participants-loading',
    ...openRide('Onekan before work', 'RideParticipants'),
    loading: ['listRideParticipants'],
  },
  {
    name: 'participants-error',
    ...openRide('Onekan before work', 'RideParticipants'),
    failing: ['listRideParticipants'],
  },
  { name: 'my-error', screen: 'MyRides', failing: ['getHome', 'listMyRides'] },
  { name: 'my-offline', screen: 'MyRides', params: { section: 'invited' }, isOffline: true },
  { name: 'my-loading', screen: 'MyRides', loading: ['listMyRides'] },
  { name: 'my-upcoming', screen: 'MyRides' },
  { name: 'my-invited', screen: 'MyRides', params: { section: 'invited' } },
  { name: 'my-past', screen: 'MyRides', params: { section: 'past' } },
  { name: 'my-empty', screen: 'MyRides', login: 'new' },
  { name: 'my-invited-empty', screen: 'MyRides', login: 'new', params: { section: 'invited' } },
  { name: 'my-past-empty', screen: 'MyRides', login: 'new', params: { section: 'past' } },
];
