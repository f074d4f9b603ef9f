import { createSlice } from '@reduxjs/toolkit';
import { accountValuesSchema } from './persisted/schemas';
import { selectProfile } from './sessionSlice';

const DEFAULT_ACCOUNT_VALUES = accountValuesSchema.parse({});

export const accountDataSlice = createSlice({
  name: 'accountData',
  initialState: { valuesByAccountId: {} },
  reducers: {
    accountValueChanged({ valuesByAccountId }, { payload: { accountId, key, value } }) {
      valuesByAccountId[accountId] = { ...valuesByAccountId[accountId], [key]: value };
    },
    accountDataErased({ valuesByAccountId }, { payload: accountId }) {
      delete valuesByAccountId[accountId];
    },
  },
  selectors: {
    selectAccountValue: ({ valuesByAccountId }, { accountId, key }) =>
      valuesByAccountId[accountId]?.[key] ?? DEFAULT_ACCOUNT_VALUES[key],
  },
});

export const { accountValueChanged, accountDataErased } = accountDataSlice.actions;
export const { selectAccountValue } = accountDataSlice.selectors;

/** `update` receives the stored value, and returns the next one. */
export function updateAccountValue({ accountId, key }, update) {
  return (dispatch, getState) => {
    const storedValue = selectAccountValue(getState(), { accountId, key });
    const value = update(storedValue);
    if (value !== storedValue) {
      dispatch(accountValueChanged({ accountId, key, value }));
    }
  };
}

/** `selectAccountValue` for the signed-in account. */
export function selectOwnValue(state, key) {
  return selectAccountValue(state, { accountId: selectProfile(state)?.id, key });
}

/** `updateAccountValue` for the signed-in account. It does nothing after the session has ended. */
export function updateOwnValue(key, update) {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile) {
      dispatch(updateAccountValue({ accountId: profile.id, key }, update));
    }
  };
}
