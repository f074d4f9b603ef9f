import { act, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiServer } from '../../test/apiServer';
import { buildProfile } from '../../test/factories/profiles';
import { waitForNavigator } from '../../test/preparePhone';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { renderAppHook } from '../../test/renderAppHook';
import { useSession } from '../data/useSession';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

jest.mock('./screenLists/rides', () => ({
  rideScreens: [
    {
      name: 'RideDetail',
      component: function RideDetailScreen() {
        return null;
      },
      linkPath: 'rides/:rideId',
    },
  ],
}));

const RIDE_LINK = 'ashinami://rides/42';

function waitForLinkedRide() {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'RideDetail', params: { rideId: '42' } }),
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
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);

  act(() => listeners.forEach(listener => listener({ url: RIDE_LINK })));

  await waitForLinkedRide();
});

it('holds a link until the rider has signed in', async () => {
  Linking.getInitialURL.mockResolvedValue(RIDE_LINK);
  const profile = buildProfile();
  apiServer.respond('getProfile', profile);
  const { result } = await renderAppHook(useSession, { profile: null, sibling: <RootNavigator /> });
  await waitForNavigator();

  await act(() => result.current.signIn({ token: 'new-token', profile }));

  await waitForLinkedRide();
});
