import { useState } from 'react';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';

/**
 * Guards the typed text of `form` until `completeEntry({message, progress})`, which sets
 * `savedProgress` or, without a `progress`, closes the screen with `message`.
 */
export function useEntryCompletion(form) {
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const [savedProgress, setSavedProgress] = useState(null);
  const hasChanges = form.formState.isDirty && !savedProgress;
  const { discardSheet, leaveScreen } = useDiscardConfirmation(hasChanges);

  function completeEntry({ message, progress }) {
    haptics.triggerSuccess();
    if (progress) {
      setSavedProgress(progress);
    } else {
      showToast(message);
      leaveScreen();
    }
  }

  return { completeEntry, savedProgress, discardSheet };
}
