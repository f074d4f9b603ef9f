import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Row } from '../Row';
import { Text } from '../Text';
import { useRideFormatters } from './useRideFormatters';
import { VerdictPill } from './VerdictPill';

/** A ride's verdict and its reason. It fills the remaining width of a Row. */
export function VerdictRow({ ride }) {
  const { formatVerdictReason } = useRideFormatters();

  return (
    <Row style={styles.row}>
      <VerdictPill verdict={ride.verdict} />
      <Text variant="caption">{formatVerdictReason(ride)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
});
