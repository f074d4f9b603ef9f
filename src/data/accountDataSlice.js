import { createSlice } from '@reduxjs/toolkit';

/** The values that exist only on this phone. They survive a restart and a 401, not a sign-out. */
const DEFAULT_ACCOUNT_VALUES = {
  hasChosenName: false,
  importResumeKey: null,
  queuedActivities: [],
  rideDraft: null,
};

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
