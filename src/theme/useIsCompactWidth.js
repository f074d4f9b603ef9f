import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow phone, and on a wider one whose text size leaves as little room. */
export function useIsCompactWidth(minRegularWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
