import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { renderAppHook } from '../../test/renderAppHook';
import { api } from './api';
import { useWrite } from './useWrite';

async function renderJoinRide() {
  const onSuccess = jest.fn();
  const { result } = await renderAppHook(() => useWrite(api.endpoints.joinRide, { onSuccess }));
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
