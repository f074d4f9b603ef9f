import { useEffect, useState } from 'react';

/** Returns `error` until the rider edits a field of `form`. */
export function useErrorUntilEdit(form, error) {
  const [outdatedError, setOutdatedError] = useState(null);

  useEffect(() => {
    const subscription = form.watch((_values, { type }) => {
      if (type === 'change') {
        setOutdatedError(error);
      }
    });
    return subscription.unsubscribe;
  }, [form, error]);

  return error === outdatedError ? null : error;
}
