import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../useLayoutSize';

/**
 * Measures the available width, and presents a chart to screen readers as one labelled element.
 *
 * @param {object} props
 * @param {(width: number) => import('react').ReactNode} props.children
 */
export function ChartFrame({ label, height, style, children, ...viewProps }) {
  const { width, onLayout } = useLayoutSize();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[{ height }, style]}
      {...viewProps}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
