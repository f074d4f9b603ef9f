import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Makes every way of going back (the header, Android's button, the iOS swipe) open the previous
 * step. Closing asks first when `hasChanges`.
 */
export function useWizardExit({ canGoBack, goBack }, hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(canGoBack || hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current || !BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (canGoBack) {
      goBack();
    } else {
      setIsConfirming(true);
    }
  });

  function closeWizard() {
    isLeavingAllowed.current = true;
    setIsConfirming(false);
    // A save can finish after the organiser has left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    isConfirming,
    requestClose: hasChanges ? () => setIsConfirming(true) : closeWizard,
    cancelClose: () => setIsConfirming(false),
    closeWizard,
  };
}
