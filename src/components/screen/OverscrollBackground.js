import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Fills the gap that opens above a dark hero or map when iOS pulls opaque content down. */
export function OverscrollBackground() {
  const styles = useStyles();
  return <View style={styles.background} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: colors.heroSurface,
  },
}));
