import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { accountValueChanged, selectAccountValue } from './accountDataSlice';
import { useProfile } from './useSession';

/**
 * Like `useState`, for a JSON value that is stored for the signed-in account. The setter stays
 * bound to that account, also when it is called after the session has ended.
 *
 * @param {string} key A key of `accountValuesSchema`.
 */
export function useAccountValue(key) {
  const store = useStore();
  const accountId = useProfile()?.id;
  const storedValue = useSelector(state => selectAccountValue(state, { accountId, key }));

  const setValue = useCallback(
    update => {
      const currentValue = selectAccountValue(store.getState(), { accountId, key });
      const value = typeof update === 'function' ? update(currentValue) : update;
      store.dispatch(accountValueChanged({ accountId, key, value }));
    },
    [store, accountId, key],
  );

  return [storedValue, setValue];
}
