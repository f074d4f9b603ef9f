import { useLayoutEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { revealFocusedInput } from './revealFocusedInput';
import { useScrollViewProps } from './useScrollViewProps';

export function ScreenScrollView({ onRefresh, refreshOffset, contentStyle, ...scrollViewProps }) {
  const { ref, ...sharedProps } = useScrollViewProps({ onRefresh, refreshOffset, contentStyle });

  // Android keeps the focused input visible when the keyboard shrinks a scroll view; iOS does not.
  useLayoutEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(ref.current),
    );
    return () => subscription.remove();
  }, [ref]);

  return <ScrollView ref={ref} {...sharedProps} {...scrollViewProps} />;
}
