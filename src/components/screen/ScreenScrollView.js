import { ScrollView } from 'react-native';
import { useScrollViewProps } from './useScrollViewProps';

export function ScreenScrollView({ onRefresh, contentStyle, ...scrollViewProps }) {
  return <ScrollView {...useScrollViewProps({ onRefresh, contentStyle })} {...scrollViewProps} />;
}
