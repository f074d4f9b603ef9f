import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Gives `showToast(message)`, which has a check mark and so confirms a success,
 * `showInfoToast(message)`, `showErrorToast(error, onRetry)` and `dismissErrorToast(error)`.
 */
export function useToast() {
  return useContext(ToastContext);
}
