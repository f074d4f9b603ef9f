import Info from 'lucide-react-native/icons/info';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isRefusal } from '../data/apiErrors';
import { ToastContext } from '../data/useToast';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Toast } from './Toast';

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 7000;

/** Shows one toast at a time; a new one replaces the last. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const toastActions = useMemo(
    () => ({
      showToast: message => setToast({ message, isError: false }),
      showInfoToast: message => setToast({ message, isError: false, icon: Info }),
      showErrorToast: (error, onRetry) =>
        setToast({
          message: getErrorMessage(error),
          error,
          isError: true,
          onRetry: isRefusal(error) ? undefined : onRetry,
        }),
      dismissErrorToast: error => setToast(current => (current?.error === error ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleRetry() {
    setToast(null);
    toast.onRetry();
  }

  return (
    <ToastContext value={toastActions}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onRetry={toast.onRetry && handleRetry} />}
    </ToastContext>
  );
}
