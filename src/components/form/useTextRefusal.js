import { useEffect } from 'react';

/**
 * Shows an OBJECTIONABLE_TEXT `error` at its field, through the form's `setError`.
 * Returns any other `error`, which the caller shows.
 */
export function useTextRefusal(setError, error) {
  const refusal = error?.code === 'OBJECTIONABLE_TEXT' ? error.details[0] : undefined;

  useEffect(() => {
    if (refusal) {
      setError(refusal.path, { message: refusal.message });
    }
  }, [refusal, setError]);

  return refusal ? null : error;
}
