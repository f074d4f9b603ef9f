import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Row } from '../Row';

/** Two bars that share the width in proportion to the riders' totals. */
export function VersusBar({ battle: { ownValue, rivalValue }, height = 8 }) {
  const styles = useStyles();

  const total = ownValue + rivalValue;
  const size = { height, minWidth: height };

  if (total === 0) {
    return <View style={[styles.track, size]} />;
  }
  return (
    <Row gap="xs" aria-hidden>
      <View style={[styles.own, size, { flexGrow: ownValue / total }]} />
      <View style={[styles.rival, size, { flexGrow: rivalValue / total }]} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  own: { borderRadius: radii.pill, backgroundColor: colors.accent },
  rival: { borderRadius: radii.pill, backgroundColor: colors.opponent },
}));
