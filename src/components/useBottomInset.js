import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/dimensions';

/** The space beneath the lowest control: the home indicator's, or a margin on phones without one. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
