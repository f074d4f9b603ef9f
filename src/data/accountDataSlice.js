import { createSlice } from '@reduxjs/toolkit';
import { accountValuesSchema } from './persisted/schemas';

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
