import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Stands in for SafeAreaProvider, which reports zero insets in a browser. */
export function PreviewInsetsProvider({ children }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
      <div className="home-indicator" />
    </SafeAreaFrameContext>
  );
}
