import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RideParticipantsScreen } from './RideParticipantsScreen';

const rideId = crypto.randomUUID();
const userId = crypto.randomUUID();

async function renderParticipant(fields) {
  apiServer.respond('listRideParticipants', {
    items: [{ userId, displayName: 'Mika', state: 'joined', ...fields }],
  });
  const result = await renderScreen(RideParticipantsScreen, { params: { rideId } });
  await screen.findByText('Mika');
  return result;
}

it("shows a rider's public pace range and area", async () => {
  await renderParticipant({ paceRange: { minKmh: 24, maxKmh: 27 }, areaName: 'Kanagawa' });

  expect(screen.getByText('24–27 km/h')).toBeOnTheScreen();
  expect(screen.getByText('Kanagawa')).toBeOnTheScreen();
});

it('lets the organiser invite more riders', async () => {
  apiServer.respond('getRide', buildRide({ id: rideId, canManage: true }));
  const { onNavigate } = await renderParticipant();

  await pressButton('Invite riders');

  expect(onNavigate).toHaveBeenCalledWith('RideInvite', { rideId });
});

it('offers no removal without canRemove', async () => {
  await renderParticipant({ canRemove: false });

  expect(screen.queryByRole('button', { name: 'Remove Mika' })).toBeNull();
});

it('removes a rider after a confirmation', async () => {
  await renderParticipant({ canRemove: true });

  await userEvent.press(screen.getByRole('button', { name: 'Remove Mika' }));
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Mika was removed')).toBeOnTheScreen();
  expect(apiServer.listRequests('removeRideParticipant')[0].params).toEqual({ id: rideId, userId });
});

it('lists an invitee who declined', async () => {
  await renderParticipant({ state: 'declined' });

  expect(screen.getByRole('heading', { name: /^Declined/ })).toBeOnTheScreen();
});

it('invites again a rider who declined', async () => {
  apiServer.respond('inviteRiders', buildRide({ id: rideId }));
  await renderParticipant({ state: 'declined', canInviteAgain: true });

  await pressButton('Invite Mika again');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  expect(apiServer.listRequests('inviteRiders')[0].body).toEqual({ inviteeIds: [userId] });
});

it('includes the riders whom a block hides in its count', async () => {
  apiServer.respond('listRideParticipants', {
    items: [{ displayName: 'Mika', state: 'joined' }],
    hiddenCount: 2,
  });

  await renderScreen(RideParticipantsScreen, { params: { rideId } });

  expect(await screen.findByRole('heading', { name: / · 3$/ })).toBeOnTheScreen();
});
