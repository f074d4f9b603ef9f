import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiServer } from '../../test/apiServer';
import { buildProfile } from '../../test/factories/profiles';
import { waitForNavigator, waitUntilStored } from '../../test/preparePhone';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { renderAppHook } from '../../test/renderAppHook';
import { api } from '../data/api';
import { profileReceived } from '../data/sessionSlice';
import { useSession } from '../data/useSession';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

jest.mock('../screens/RideDetail/RideDetailScreen', () => ({ RideDetailScreen: () => null }));

const RIDE_ID = crypto.randomUUID();
const RIDE_LINK = `ashinami://rides/${RIDE_ID}`;
const SHARE_URL = `https://ashinami.example/r/${'a'.repeat(32)}`;

function emitUrl(url) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener({ url })));
}

function waitForLinkedRide() {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { rideId: RIDE_ID } }),
  );
}

it('opens the launch link above the tabs', async () => {
  Linking.getInitialURL.mockResolvedValue(RIDE_LINK);

  await renderApp();

  await waitForLinkedRide();
  expect(navigationRef.getRootState().routes[0].name).toBe('Tabs');
});

it('opens a link that arrives while the app runs', async () => {
  await renderApp();

  emitUrl(RIDE_LINK);

  await waitForLinkedRide();
});

it('opens the ride of a shareUrl, without leaving a screen beneath it', async () => {
  Linking.getInitialURL.mockResolvedValue(SHARE_URL);
  apiServer.respond('getSharedRide', { rideId: RIDE_ID });

  await renderApp();

  await waitForLinkedRide();
  expect(navigationRef.getRootState().routes).toHaveLength(2);
});

it('explains a revoked shareUrl', async () => {
  Linking.getInitialURL.mockResolvedValue(SHARE_URL);
  apiServer.refuse('getSharedRide', { status: 404, code: 'NOT_FOUND' });

  await renderApp();

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

describe('a link received while signed out', () => {
  /** Resolves to the phone, and to `signIn(profileFields)`. */
  async function launchSignedOut() {
    Linking.getInitialURL.mockResolvedValue(RIDE_LINK);
    const { result, ...phone } = await renderAppHook(useSession, {
      profile: null,
      sibling: <RootNavigator />,
    });
    await waitForNavigator();

    function signIn(profileFields) {
      const profile = buildProfile(profileFields);
      apiServer.respond('getProfile', profile);
      return act(() => result.current.signIn({ token: 'new-token', profile }));
    }
    return { ...phone, signIn };
  }

  it('opens after sign-in', async () => {
    const { signIn } = await launchSignedOut();

    await signIn();

    await waitForLinkedRide();
  });

  it('opens after onboarding, also when a file was opened during it', async () => {
    const { signIn, store } = await launchSignedOut();
    await signIn({ isOnboarded: false });
    await waitFor(() =>
      expect(api.endpoints.getProfile.select()(store.getState()).isSuccess).toBe(true),
    );
    emitUrl('file:///inbox/ride.gpx');

    await act(async () => store.dispatch(profileReceived(buildProfile())));

    await waitForLinkedRide();
  });

  it('opens after a restart', async () => {
    const { adapters } = await launchSignedOut();
    await waitUntilStored(adapters, 'pendingLink', RIDE_LINK);
    screen.unmount();
    Linking.getInitialURL.mockResolvedValue(null);

    await renderApp({ adapters });

    await waitForLinkedRide();
  });
});
