import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDiscardConfirmation } from '../../components/screen/useDiscardConfirmation';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';

/**
 * Guards the typed text of `form` until `completeEntry({message, progress})`, which sets
 * `savedProgress` or, without a `progress`, closes the screen with `message`.
 */
export function useEntryCompletion(form) {
  const navigation = useNavigation();
  const { haptics } = usePlatformAdapters();
  const { showToast } = useToast();
  const { discardSheet, allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const [savedProgress, setSavedProgress] = useState(null);

  function completeEntry({ message, progress }) {
    haptics.triggerSuccess();
    allowLeaving();
    if (progress) {
      setSavedProgress(progress);
      return;
    }
    showToast(message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { completeEntry, savedProgress, discardSheet };
}
