import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccountValue, updateAccountValue } from './accountDataSlice';
import { useProfile } from './useSession';

/**
 * Like `useState`, for a JSON value that is stored for the signed-in account. The setter stays
 * bound to that account, also when it is called after the session has ended.
 *
 * @param {string} key A key of `accountValuesSchema`.
 */
export function useAccountValue(key) {
  const dispatch = useDispatch();
  const accountId = useProfile()?.id;
  const storedValue = useSelector(state => selectAccountValue(state, { accountId, key }));

  const setValue = useCallback(
    update => {
      const computeValue = typeof update === 'function' ? update : () => update;
      dispatch(updateAccountValue({ accountId, key }, computeValue));
    },
    [dispatch, accountId, key],
  );

  return [storedValue, setValue];
}
