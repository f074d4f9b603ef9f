import { StyleSheet, View } from 'react-native';
import { RouteSvg } from './RouteSvg';
import { useLayoutSize } from './useLayoutSize';

/** Draws an encoded polyline to fit the space that the view is given. */
export function RouteLine({ polyline, color, padding, isDashed, style }) {
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View testID="route-line" onLayout={onLayout} style={[styles.container, style]}>
      {width > 0 && Boolean(polyline) && (
        <View style={StyleSheet.absoluteFill}>
          <RouteSvg
            polyline={polyline}
            width={width}
            height={height}
            padding={padding}
            color={color}
            strokeWidth={3}
            isDashed={isDashed}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
