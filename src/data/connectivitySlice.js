import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, serverStatus: 'reachable' },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    serverResponded(state) {
      state.serverStatus = 'reachable';
    },
    // Only a failed health check sets `unreachable`; one unanswered request does not.
    requestUnanswered(state) {
      if (state.serverStatus === 'reachable') {
        state.serverStatus = 'unconfirmed';
      }
    },
    healthCheckUnanswered(state) {
      state.serverStatus = 'unreachable';
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || state.serverStatus === 'unreachable',
    selectNeedsHealthCheck: state => state.hasNetwork && state.serverStatus !== 'reachable',
  },
});

export const { networkChanged, serverResponded, requestUnanswered, healthCheckUnanswered } =
  connectivitySlice.actions;
export const { selectIsOffline, selectNeedsHealthCheck } = connectivitySlice.selectors;
