import { createSlice } from '@reduxjs/toolkit';

export const chatConnectionsSlice = createSlice({
  name: 'chatConnections',
  // `openRideIds` has one entry for each mounted chat screen, so it can repeat an id.
  initialState: { openRideIds: [], isInterruptedByRideId: {} },
  reducers: {
    chatOpened({ openRideIds }, { payload: rideId }) {
      openRideIds.push(rideId);
    },
    chatClosed({ openRideIds }, { payload: rideId }) {
      openRideIds.splice(openRideIds.indexOf(rideId), 1);
    },
    connectionChanged({ isInterruptedByRideId }, { payload: { rideId, isInterrupted } }) {
      isInterruptedByRideId[rideId] = isInterrupted;
    },
  },
  selectors: {
    selectOpenRideIds: state => state.openRideIds,
    selectIsInterrupted: (state, rideId) => state.isInterruptedByRideId[rideId] ?? false,
  },
});

export const { chatOpened, chatClosed, connectionChanged } = chatConnectionsSlice.actions;
export const { selectOpenRideIds, selectIsInterrupted } = chatConnectionsSlice.selectors;
