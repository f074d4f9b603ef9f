import { act, screen, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { buildRide, JOINED_RIDE_FIELDS } from '../../test/factories/rides';
import { pressButton } from '../../test/pressButton';
import { renderAppHook } from '../../test/renderAppHook';
import { renderScreen } from '../../test/renderScreen';
import { RideDetailScreen } from '../screens/RideDetail/RideDetailScreen';
import { useGetProfileQuery } from './api';
import { useProfileWrite } from './useProfileWrite';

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
