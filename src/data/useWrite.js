import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { isRefusal, isUnanswered } from './apiErrors';
import { OPERATIONS } from './generated/operations';
import { useRetryToast } from './useRetryToast';
import { useToast } from './useToast';

/**
 * @typedef {object} WriteState RTK Query's mutation state (`isLoading`, `error`, `reset`...), and:
 * @property {boolean} needsRetry The response to a POST was lost. Until `retryWrite` gets one, a
 *   POST with other arguments could create a second record.
 * @property {() => Promise} retryWrite Sends the latest arguments again.
 */

function isUnconfirmed(error) {
  return isUnanswered(error) || (error?.code === 'UNEXPECTED_RESPONSE' && !isRefusal(error));
}

function containsFields(record, fields = {}) {
  return Object.entries(fields).every(([name, value]) => isEqual(record[name], value));
}

/**
 * Runs a write, and shows its failure as a toast: the server's message for a refusal, otherwise
 * Retry. `runWrite(args)` never rejects; it resolves to `{data}` or `{error}`.
 *
 * @param {object} endpoint A mutation of `api.endpoints`.
 * @param {object} [options]
 * @param {(data, args) => void} [options.onSuccess] Also called after a successful Retry.
 * @param {object} [options.record] The fetched record that the write changes. Retry is withdrawn
 *   once it contains the fields of the write's body.
 * @param {boolean} [options.isApplied] Withdraws Retry, for a write whose body no record contains.
 * @param {boolean} [options.showsErrorToast] false where the screen shows `error` itself.
 * @returns {[Function, WriteState]}
 */
export function useWrite(endpoint, { onSuccess, record, isApplied, showsErrorToast = true } = {}) {
  const [triggerMutation, mutationState] = endpoint.useMutation();
  const { error, originalArgs } = mutationState;
  const { showErrorToast } = useToast();
  const showRetryToast = useRetryToast({
    operationId: endpoint.name,
    isApplied:
      isApplied ?? (Boolean(record && originalArgs) && containsFields(record, originalArgs.body)),
  });
  const [isRetrying, setIsRetrying] = useState(false);
  const pendingWrites = useRef(new Map()).current;

  function showFailure(failure, args) {
    if (isRefusal(failure)) {
      showErrorToast(failure);
    } else if (failure.name !== 'AbortError') {
      // A write is aborted only by the end of the session, which Sign-in explains.
      showRetryToast(failure, () => runWrite(args));
    }
  }

  async function executeWrite(args) {
    const result = await triggerMutation(args);
    if (!result.error) {
      await onSuccess?.(result.data, args);
    } else if (showsErrorToast) {
      showFailure(result.error, args);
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
    await runWrite(originalArgs);
    setIsRetrying(false);
  }

  const isPost = OPERATIONS[endpoint.name].method === 'post';
  const needsRetry = isRetrying || (isPost && isUnconfirmed(error));
  return [runWrite, { ...mutationState, needsRetry, retryWrite }];
}
