import { useRef } from 'react';
import { useToast } from './useToast';

/**
 * Runs a write, and shows its failure as a toast: the server's message for a refusal, otherwise
 * Retry. `runWrite(args)` never rejects; it resolves to `{data}` or `{error}`.
 *
 * @param {object} endpoint A mutation of `api.endpoints`.
 * @param {object} [options]
 * @param {(data, args) => void} [options.onSuccess] Also called after a successful Retry.
 * @param {boolean} [options.showsErrorToast] false where the screen shows `error` itself.
 * @returns {[Function, {isLoading: boolean, error?: object, originalArgs?: object, reset: Function}]}
 */
export function useWrite(endpoint, { onSuccess, showsErrorToast = true } = {}) {
  const [triggerMutation, mutationState] = endpoint.useMutation();
  const { showErrorToast } = useToast();
  const pendingWrites = useRef(new Map()).current;

  async function executeWrite(args) {
    const result = await triggerMutation(args);
    if (!result.error) {
      await onSuccess?.(result.data, args);
    } else if (showsErrorToast && result.error.name !== 'AbortError') {
      // A write is aborted only by the end of the session, which Sign-in explains.
      showErrorToast(result.error, () => runWrite(args));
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

  return [runWrite, mutationState];
}
