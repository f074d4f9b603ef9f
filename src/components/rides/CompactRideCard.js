import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { ClashLabel } from './ClashLabel';
import { useRideFormatters } from './useRideFormatters';

/** A scored ride without its thumbnail and totals, under a heading that names its verdict. */
export function CompactRideCard({ ride }) {
  const navigation = useNavigation();
  const { formatDistanceAway, formatVerdictReason } = useRideFormatters();

  const facts = [formatVerdictReason(ride), formatDistanceAway(ride)];

  return (
    <Card
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      style={styles.card}
    >
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="cardTitle" color="textSecondary">
            {ride.title}
          </Text>
          <FactLine variant="secondary" facts={facts} />
          <ClashLabel clash={ride.clash} />
        </Column>
        <ScoreRing score={ride.fitScore} verdict={ride.verdict} size={38} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
