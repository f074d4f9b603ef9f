import { ScrollView } from 'react-native';
import { useFocusedInputReveal } from './useFocusedInputReveal';
import { useScrollViewProps } from './useScrollViewProps';

export function ScreenScrollView({ onRefresh, refreshOffset, contentStyle, ...scrollViewProps }) {
  const { ref, ...sharedProps } = useScrollViewProps({ onRefresh, refreshOffset, contentStyle });
  useFocusedInputReveal(ref);

  return <ScrollView ref={ref} {...sharedProps} {...scrollViewProps} />;
}
