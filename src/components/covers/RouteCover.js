import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CoverScene } from './CoverScene';

/** Fills the box that `style` defines with a centered crop of the illustration `cover`. */
export function RouteCover({ cover, style }) {
  return (
    <View testID={`cover-${cover}`} style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 220"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <CoverScene cover={cover} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
