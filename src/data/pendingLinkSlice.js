import { createSlice } from '@reduxjs/toolkit';

/** The link to open once the rider is signed in and onboarded. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: { url: null },
  reducers: {
    linkReceived: (_state, { payload: url }) => ({ url }),
    linkOpened: () => ({ url: null }),
  },
  selectors: { selectPendingLinkUrl: state => state.url },
});

export const { linkReceived, linkOpened } = pendingLinkSlice.actions;
export const { selectPendingLinkUrl } = pendingLinkSlice.selectors;
