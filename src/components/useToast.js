import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Gives `showToast(message)` and `showErrorToast(error, onRetry)`. */
export function useToast() {
  return useContext(ToastContext);
}
