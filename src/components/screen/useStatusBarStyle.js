import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Sets the option of the enclosing stack screen. React Native's StatusBar has no effect on iOS 27. */
export function useStatusBarStyle(statusBarStyle) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    // A tab's parent is the stack.
    (navigation.getParent() ?? navigation).setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);
}
