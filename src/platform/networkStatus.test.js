import NetInfo from '@react-native-community/netinfo';
import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
