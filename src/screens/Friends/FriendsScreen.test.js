import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildRider } from '../../../test/factories/friends';
import { renderScreen } from '../../../test/renderScreen';
import { FriendsScreen } from './FriendsScreen';

const SIMILAR_SECTION = { params: { section: 'similar' } };

it("shows a friend's pace range in the viewer's units", async () => {
  const paceRange = { minKmh: 24, maxKmh: 27 };
  apiServer.respond('listFriends', {
    items: [buildRider({ relationship: 'friends', paceRange, areaName: 'Tokyo' })],
  });

  await renderScreen(FriendsScreen, { profile: { units: 'imperial' } });

  expect(await screen.findByText('15–17 mph · Tokyo')).toBeOnTheScreen();
});

it("invites a friend with a link to the rider's own page", async () => {
  const { adapters, profile } = await renderScreen(FriendsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Invite a friend' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send link' }));

  await waitFor(() =>
    expect(adapters.share.shareText).toHaveBeenCalledWith({
      message: expect.stringContaining(`https://ashinami.example/riders/${profile.id}`),
    }),
  );
});

describe('a received request', () => {
  const rider = buildRider({ relationship: 'request_received' });

  beforeEach(() => apiServer.respond('listFriendRequests', { items: [rider] }));

  it('moves into the friends list once accepted', async () => {
    await renderScreen(FriendsScreen);
    await screen.findByText('No friends here yet');
    const acceptButton = await screen.findByRole('button', { name: 'Accept' });
    apiServer.respond('listFriends', {
      items: [{ ...rider, relationship: 'friends' }],
      totalCount: 1,
    });

    await userEvent.press(acceptButton);

    expect(await screen.findByText('1 friend')).toBeOnTheScreen();
    expect(apiServer.listRequests('acceptFriendRequest')[0].params.id).toBe(rider.friendshipId);
  });

  it("shows the server's refusal", async () => {
    apiServer.refuse('declineFriendRequest', { code: 'ANSWERED', message: 'Already answered.' });
    await renderScreen(FriendsScreen);

    await userEvent.press(await screen.findByRole('button', { name: 'Decline' }));

    expect(await screen.findByText('Already answered.')).toBeOnTheScreen();
  });

  it('cannot be accepted offline', async () => {
    const { adapters } = await renderScreen(FriendsScreen);
    await screen.findByText('Mika');

    act(() => adapters.networkStatus.emit(false));

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

it('sends a request to a rider found by name', async () => {
  const rider = buildRider();
  apiServer.respond('searchRiders', ({ query }) => ({
    items: query.query === 'mi' ? [rider] : [],
  }));
  await renderScreen(FriendsScreen);

  await userEvent.type(screen.getByPlaceholderText('Search riders by name'), 'mi');
  await userEvent.press(await screen.findByRole('button', { name: 'Add Mika as a friend' }));

  expect(await screen.findByText('Request sent to Mika')).toBeOnTheScreen();
  expect(apiServer.listRequests('requestFriendship')[0].body).toEqual({
    addresseeId: rider.userId,
  });
});

it('gives the reasons for a suggestion in words', async () => {
  apiServer.respond('listSimilarRiders', { items: [buildRider({ reasons: ['slightly_faster'] })] });

  await renderScreen(FriendsScreen, SIMILAR_SECTION);

  expect(await screen.findByText('A little faster')).toBeOnTheScreen();
});

it('leads a rider without activities to Import', async () => {
  apiServer.respond('listSimilarRiders', { emptyReason: 'no_activities' });
  const { onNavigate } = await renderScreen(FriendsScreen, SIMILAR_SECTION);

  await userEvent.press(await screen.findByRole('button', { name: 'Import rides' }));

  expect(onNavigate).toHaveBeenCalledWith('Import', undefined);
});
