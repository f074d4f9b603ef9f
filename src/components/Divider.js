import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
