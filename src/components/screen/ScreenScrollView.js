import { useLayoutEffect, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { revealFocusedInput } from './revealFocusedInput';
import { useScrollViewProps } from './useScrollViewProps';

export function ScreenScrollView({ onRefresh, contentStyle, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const sharedProps = useScrollViewProps({ onRefresh, contentStyle });

  // Android keeps the focused input visible when the keyboard shrinks a scroll view; iOS does not.
  useLayoutEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return <ScrollView ref={scrollViewRef} {...sharedProps} {...scrollViewProps} />;
}
