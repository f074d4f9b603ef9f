import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { buildRide, JOINED_RIDE_FIELDS } from '../../test/factories/rides';
import { pressButton } from '../../test/pressButton';
import { renderAppHook } from '../../test/renderAppHook';
import { renderScreen } from '../../test/renderScreen';
import { RideDetailScreen } from '../screens/RideDetail/RideDetailScreen';
import { api, useGetProfileQuery } from './api';
import { useProfileWrite } from './useProfileWrite';
import { useWriteWithToast } from './useWriteWithToast';

async function renderJoinRide() {
  const onSuccess = jest.fn();
  const { result } = await renderAppHook(() =>
    useWriteWithToast(api.endpoints.joinRide, { onSuccess }),
  );
  return { onSuccess, joinRide: () => result.current[0]({ id: 'ride-1' }) };
}

it("shows a refusal in the server's words, without Retry", async () => {
  apiServer.refuse('joinRide', { message: 'This ride is full.' });
  const { joinRide } = await renderJoinRide();

  await act(joinRide);

  expect(screen.getByText('This ride is full.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('offers Retry after a lost response, and calls onSuccess when it succeeds', async () => {
  apiServer.disconnect('joinRide');
  const { joinRide, onSuccess } = await renderJoinRide();
  await act(joinRide);
  apiServer.respond('joinRide', {});

  await userEvent.press(screen.getByText('Retry'));

  await waitFor(() => expect(onSuccess).toHaveBeenCalledTimes(1));
});

it('sends one request for a double tap', async () => {
  const { joinRide } = await renderJoinRide();

  await act(() => Promise.all([joinRide(), joinRide()]));

  expect(apiServer.listRequests('joinRide')).toHaveLength(1);
});

it('offers no Retry once a 401 has ended the session', async () => {
  apiServer.refuse('joinRide', { status: 401, message: 'Please sign in again.' });
  const { joinRide } = await renderJoinRide();

  await act(joinRide);

  expect(screen.queryByText('Retry')).toBeNull();
});

/** Presses Join, after which the ride is refetched with `refetchedFields`. */
async function pressJoin(refetchedFields) {
  const ride = buildRide();
  apiServer.respond('getRide', ride);
  await renderScreen(RideDetailScreen, { params: { rideId: ride.id } });
  await screen.findByText(ride.title);
  apiServer.respond('getRide', { ...ride, ...refetchedFields });
  await pressButton(/^Join/);
}

it('offers no Retry once the ride shows a lost Join as applied', async () => {
  apiServer.disconnect('joinRide');

  await pressJoin(JOINED_RIDE_FIELDS);

  await screen.findByText(/You're going/);
  expect(screen.queryByText('Retry')).toBeNull();
});

it('keeps Retry when the refetched ride is not joined', async () => {
  apiServer.disconnect('joinRide');

  await pressJoin({ title: 'Refetched ride' });

  await screen.findByText('Refetched ride');
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it('keeps Retry when the rider leaves the screen', async () => {
  apiServer.disconnect('joinRide');
  await pressJoin();
  await screen.findByText('Retry');

  await pressButton('Back');

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it('keeps a refusal when the refetched ride has no Join button', async () => {
  apiServer.refuse('joinRide', { message: 'Too late to join.' });

  await pressJoin({ title: 'Refetched ride', status: 'cancelled' });

  await screen.findByText('Refetched ride');
  expect(screen.getByText('Too late to join.')).toBeOnTheScreen();
});

it('offers no Retry once the profile contains a setting whose response was lost', async () => {
  apiServer.disconnect('updateProfile');
  const { profile, result } = await renderAppHook(() => ({
    profileQuery: useGetProfileQuery(),
    updateProfile: useProfileWrite()[0],
  }));
  await waitFor(() => expect(result.current.profileQuery.isSuccess).toBe(true));
  apiServer.respond('getProfile', { ...profile, units: 'imperial' });

  await act(() => result.current.updateProfile({ body: { units: 'imperial' } }));

  await waitFor(() => expect(result.current.profileQuery.data.units).toBe('imperial'));
  expect(screen.queryByText('Retry')).toBeNull();
});
