import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address on iOS, which does not test this app's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkStatus = {
  // `isConnected` is null while the state is unknown, which must not disable the app's actions.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
