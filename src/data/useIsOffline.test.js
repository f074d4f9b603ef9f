import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { apiServer } from '../../test/apiServer';
import { renderAppHook } from '../../test/renderAppHook';
import { useGetRideQuery } from './api';
import { useIsOffline } from './useIsOffline';

function useRideAndOfflineStatus() {
  const { data, refetch, updatedAt } = useGetRideQuery({ id: 'ride-1' });
  return { title: data?.title, refetch, updatedAt, isOffline: useIsOffline() };
}

/** Loads a ride titled "Original", which the server then retitles "Edited". */
async function renderOutdatedRide() {
  apiServer.respond('getRide', { title: 'Original' });
  const phone = await renderAppHook(useRideAndOfflineStatus);
  await waitFor(() => expect(phone.result.current.title).toBe('Original'));
  apiServer.respond('getRide', { title: 'Edited' });
  return phone;
}

it('is true while the phone has no network', async () => {
  const { adapters, result } = await renderOutdatedRide();

  act(() => adapters.networkStatus.emit(false));

  expect(result.current.isOffline).toBe(true);
});

it('keeps updatedAt when a refetch is answered from the offline cache', async () => {
  const { adapters, result } = await renderOutdatedRide();
  const { updatedAt } = result.current;
  act(() => adapters.networkStatus.emit(false));

  await act(() => result.current.refetch());

  expect(result.current).toMatchObject({ title: 'Original', updatedAt });
});

it('refetches when the network returns', async () => {
  const { adapters, result } = await renderOutdatedRide();
  act(() => adapters.networkStatus.emit(false));

  act(() => adapters.networkStatus.emit(true));

  await waitFor(() => expect(result.current.title).toBe('Edited'));
});

it('refetches when the app returns to the foreground', async () => {
  const { result } = await renderOutdatedRide();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => onAppStateChange('active'));

  await waitFor(() => expect(result.current.title).toBe('Edited'));
});

it('is true while the server is unreachable, and recovers by itself', async () => {
  const { result } = await renderOutdatedRide();
  apiServer.setReachable(false);
  await act(() => result.current.refetch());
  await waitFor(() => expect(result.current.isOffline).toBe(true));

  apiServer.setReachable(true);

  await waitFor(() => expect(result.current).toMatchObject({ isOffline: false, title: 'Edited' }));
});

it('stays false when one response is lost but the health check succeeds', async () => {
  const { result } = await renderOutdatedRide();
  apiServer.disconnect('getRide');

  await act(() => result.current.refetch());

  await waitFor(() => expect(apiServer.listRequests('getHealth')).toHaveLength(1));
  expect(result.current.isOffline).toBe(false);
});
