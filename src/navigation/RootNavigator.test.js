import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { buildProfile } from '../../test/factories/profiles';
import { pressButton } from '../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { OPERATIONS } from '../data/generated/operations';
import { navigationRef } from './navigationRef';

it('opens on Sign-in without a session', async () => {
  await renderApp({ profile: null });

  expect(getCurrentRoute().name).toBe('SignIn');
});

it('opens on Onboarding while isOnboarded is false', async () => {
  await renderApp({ profile: { isOnboarded: false } });

  expect(getCurrentRoute().name).toBe('Onboarding');
});

it('opens on Home from the stored session when the server is unreachable', async () => {
  apiServer.setReachable(false);

  await renderApp();

  expect(getCurrentRoute().name).toBe('Home');
});

it('sends every request of Home before any of them is answered', async () => {
  // server/bench/support/httpLoad.js models the same requests.
  const operationIds = [
    'getHome',
    'getProfile',
    'getUnreadCounts',
    'listBookmarkedRoutes',
    'listRideReminders',
  ];
  const readIds = Object.keys(OPERATIONS).filter(id => OPERATIONS[id].method === 'get');
  operationIds.forEach(operationId => apiServer.stall(operationId));

  await renderApp();

  await waitFor(() =>
    expect(readIds.filter(id => apiServer.listRequests(id).length > 0).sort()).toEqual(
      operationIds,
    ),
  );
});

it('fetches the profile when only the token survived a reinstall', async () => {
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setToken('surviving-token');
  apiServer.respond('getProfile', buildProfile());

  await renderApp({ profile: null, adapters });

  expect(getCurrentRoute().name).toBe('Home');
});

it('switches screens from the tab bar', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Routes' }));

  expect(getCurrentRoute().name).toBe('Routes');
});

it('returns to Sign-in on a 401', async () => {
  apiServer.refuse('getProfile', { status: 401, message: 'Please sign in again.' });

  await renderApp();

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});

it('returns to Sign-in on a 401 from a form with unsaved changes', async () => {
  apiServer.refuse('createActivity', { status: 401, message: 'Please sign in again.' });
  await renderApp();
  act(() => navigationRef.navigate('ManualActivity'));
  fireEvent.changeText(await screen.findByLabelText(/^Distance/), '40');
  fireEvent.changeText(screen.getByLabelText(/Hours/), '2');

  await pressButton('Save ride');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});
