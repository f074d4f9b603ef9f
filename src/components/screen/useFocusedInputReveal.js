import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { revealFocusedInput } from './revealFocusedInput';

/** Android keeps the focused input visible when the keyboard shrinks a scroll view; iOS does not. */
export function useFocusedInputReveal(scrollViewRef) {
  useLayoutEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
}
