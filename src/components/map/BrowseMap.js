import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/dimensions';
import { MapView } from './MapView';

/** The map view of a tab, with `children` over it. Other props are those of MapView. */
export function BrowseMap({ children, ...mapProps }) {
  return (
    <View style={styles.frame}>
      <MapView {...mapProps} colorScheme="dark" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
