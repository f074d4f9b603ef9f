import { useState } from 'react';
import { useToast } from '../../data/useToast';
import { useWrite } from '../../data/useWrite';
import { ConfirmSheet } from './ConfirmSheet';

/** Sends `args` to `endpoint` once confirmed. It is visible whenever it is mounted. */
export function ConfirmWriteSheet({
  endpoint,
  args,
  successMessage,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  const { showToast } = useToast();
  // The refetch after a lost response can change `args`, which a retry must repeat.
  const [initialArgs] = useState(args);
  const [runWrite, write] = useWrite(endpoint, { onSuccess: handleSuccess });

  function handleSuccess() {
    onClose();
    onSuccess?.();
    showToast(successMessage);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isVisible
      write={write}
      onConfirm={() => runWrite(initialArgs)}
      onClose={onClose}
    />
  );
}
