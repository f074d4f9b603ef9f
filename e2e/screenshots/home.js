import { inviteToLongNamedRide } from '../support/longestTexts';
import { addMatchingActivity, publishRide } from '../support/rides';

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

const remoteLogin = createActiveLogin({ area: 'Okinawa' });

export const scenarios = [
  { name: 'home' },
  { name: 'all-sections', isFullHeight: true },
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
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('rides:travelRadius.widen') }).click(),
  },
  {
    name: 'joined',
    login: createActiveLogin(),
    steps: ({ page, t }) => page.getByRole('button', { name: t('rides:join.action') }).click(),
  },
  { name: 'loading', loading: ['listRecommendations', 'listMyRides'] },
  { name: 'error', failing: ['listRecommendations', 'listMyRides'] },
  { name: 'offline', isOffline: true },
];
