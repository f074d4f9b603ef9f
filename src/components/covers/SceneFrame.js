import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** Fills the box that `style` defines with a centered crop of `children`, a 390 by 220 scene. */
export function SceneFrame({ style, children, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 220"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
