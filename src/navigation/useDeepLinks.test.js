import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { apiServer } from '../../test/apiServer';
import { buildProfile } from '../../test/factories/profiles';
import { waitForNavigator, waitUntilStored } from '../../test/preparePhone';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { renderAppHook } from '../../test/renderAppHook';
import { api } from '../data/api';
import { startSession } from '../data/sessionSlice';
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
  async function launchSignedOut() {
    Linking.getInitialURL.mockResolvedValue(RIDE_LINK);
    const { result, adapters } = await renderAppHook(useDispatch, {
      profile: null,
      sibling: <RootNavigator />,
    });
    await waitForNavigator();
    return { adapters, dispatch: result.current };
  }

  function signIn(dispatch, profile) {
    apiServer.respond('getProfile', profile);
    return act(() => dispatch(startSession({ token: 'new-token', profile })));
  }

  function completeOnboarding(dispatch, profile) {
    const body = { isOnboarded: true };
    apiServer.respond('getProfile', { ...profile, ...body });
    apiServer.respond('updateProfile', { ...profile, ...body });
    return act(() => dispatch(api.endpoints.updateProfile.initiate({ body })));
  }

  it('opens after sign-in and onboarding', async () => {
    const { dispatch } = await launchSignedOut();
    const profile = buildProfile({ isOnboarded: false });

    await signIn(dispatch, profile);
    await completeOnboarding(dispatch, profile);

    await waitForLinkedRide();
  });

  it('is not replaced by an opened file', async () => {
    const { dispatch } = await launchSignedOut();

    emitUrl('file:///inbox/ride.gpx');
    await signIn(dispatch, buildProfile());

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
