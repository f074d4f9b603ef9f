import { screen, userEvent } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRide } from '../../../test/factories/rides';
import { renderScreen } from '../../../test/renderScreen';
import { RideInviteScreen } from './RideInviteScreen';

const FRIEND = {
  userId: crypto.randomUUID(),
  displayName: 'Mika',
  isFriend: true,
  paceStatus: 'below_band',
};
const NON_FRIEND = { userId: crypto.randomUUID(), displayName: 'Sora', paceStatus: 'in_band' };

function renderInvite(remainingInvitationCount = 20) {
  const ride = buildRide();
  apiServer.respond('getRide', ride);
  apiServer.respond('inviteRiders', ride);
  apiServer.respond('listInviteeCandidates', {
    items: [FRIEND, NON_FRIEND],
    remainingInvitationCount,
  });
  return renderScreen(RideInviteScreen, { params: { rideId: ride.id } });
}

describe('RideInviteScreen', () => {
  it('says how well the ride suits each rider', async () => {
    await renderInvite();

    expect(await screen.findByRole('checkbox', { name: /Mika/ })).toHaveTextContent(/A stretch/);
    expect(screen.getByRole('checkbox', { name: /Sora/ })).toHaveTextContent(/On pace/);
  });

  it('invites the chosen riders', async () => {
    await renderInvite();
    await userEvent.press(await screen.findByText('Sora'));

    await userEvent.press(screen.getByRole('button', { name: 'Send 1 invitation' }));

    await screen.findByText('Invitation sent');
    expect(apiServer.listRequests('inviteRiders')[0].body).toEqual({
      inviteeIds: [NON_FRIEND.userId],
    });
  });

  it('counts earlier invitations toward the limit', async () => {
    await renderInvite(1);
    await userEvent.press(await screen.findByText('Mika'));

    await userEvent.press(screen.getByText('Sora'));

    expect(screen.getByRole('checkbox', { name: /Sora/ })).not.toBeChecked();
  });
});
