import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from './api';
import { isRetryable, isUnconfirmed } from './apiErrors';
import { OPERATIONS } from './generated/operations';

/**
 * @typedef {object} WriteState RTK Query's mutation state (`isLoading`, `error`, `reset`...), and:
 * @property {boolean} needsRetry The response to a POST was lost. Until `retryWrite` gets one, a
 *   POST with other arguments could create a second record.
 * @property {() => Promise} retryWrite Sends the latest arguments again, with the same key.
 */

/** A write with one of these tags responds with the changed record, if it responds with a body. */
const DETAIL_READS_BY_TAG = { Activities: 'getActivity', Battles: 'getBattle', Rides: 'getRide' };

/**
 * Runs a write whose caller shows its `error`. `runWrite(args)` never rejects; it resolves to
 * `{data}` or `{error}`. A changed activity, battle or ride is shown before its refetch arrives.
 *
 * @param {object} endpoint A mutation of `api.endpoints`.
 * @param {object} [options]
 * @param {(data, args) => void} [options.onSuccess]
 * @param {(error, args) => void} [options.onError]
 * @returns {[Function, WriteState]}
 */
export function useWrite(endpoint, { onSuccess, onError } = {}) {
  const dispatch = useDispatch();
  const [triggerMutation, mutationState] = endpoint.useMutation();
  const [isRetrying, setIsRetrying] = useState(false);
  const pendingWrites = useRef(new Map()).current;
  const { error, originalArgs } = mutationState;
  const { method, tag } = OPERATIONS[endpoint.name];

  function updateCachedDetail(record) {
    if (record && tag in DETAIL_READS_BY_TAG) {
      dispatch(api.util.updateQueryData(DETAIL_READS_BY_TAG[tag], { id: record.id }, () => record));
    }
  }

  async function executeWrite(args) {
    const result = await triggerMutation(args);
    if (result.error) {
      onError?.(result.error, args);
    } else {
      updateCachedDetail(result.data);
      await onSuccess?.(result.data, args);
    }
    return result;
  }

  /** A second tap can arrive before the button renders as busy; it joins the pending write. */
  function runWrite(args) {
    const argsKey = JSON.stringify(args);
    if (!pendingWrites.has(argsKey)) {
      pendingWrites.set(
        argsKey,
        executeWrite(args).finally(() => pendingWrites.delete(argsKey)),
      );
    }
    return pendingWrites.get(argsKey);
  }

  async function retryWrite() {
    setIsRetrying(true);
    const result = await runWrite({ idempotencyKey: error?.idempotencyKey, ...originalArgs });
    // A temporary failure does not show whether the first attempt was applied.
    setIsRetrying(Boolean(result.error) && isRetryable(result.error));
  }

  const needsRetry = isRetrying || (method === 'post' && isUnconfirmed(error));
  return [runWrite, { ...mutationState, needsRetry, retryWrite }];
}
