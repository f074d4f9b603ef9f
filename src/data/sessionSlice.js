import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, profile: null, signOutMessage: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: token }) {
      state.token = token;
      state.signOutMessage = null;
    },
    profileReceived(state, { payload: profile }) {
      state.profile = profile;
    },
    sessionEnded: (_state, { payload: signOutMessage }) => ({ ...initialState, signOutMessage }),
  },
  selectors: {
    selectToken: state => state.token,
    selectProfile: state => state.profile,
  },
});

export const { sessionStarted, profileReceived, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectProfile } = sessionSlice.selectors;

export const deviceLocaleRead = createAction('deviceLocale/read');

/** Language and units come from the profile, or else the device. The time zone is the device's. */
export const selectLocale = createSelector(
  [selectProfile, state => state.deviceLocale],
  (profile, deviceLocale) => ({
    language: profile?.language ?? (deviceLocale.languageCode === 'ja' ? 'ja' : 'en'),
    units: profile?.units ?? (deviceLocale.usesMetricSystem ? 'metric' : 'imperial'),
    timeZone: deviceLocale.timeZone,
  }),
);

export function startSession({ token, profile }) {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setToken(token);
    dispatch(profileReceived(profile));
    dispatch(sessionStarted(token));
  };
}

/** Keeps the account's stored values. `message` is displayed on Sign-in. */
export function endSession({ message = null } = {}) {
  return async (dispatch, _getState, { secureStorage }) => {
    dispatch(sessionEnded(message));
    await secureStorage.removeToken();
  };
}
