import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { ChallengeHeading } from './ChallengeHeading';
import { ChallengeProgressBar } from './ChallengeProgressBar';
import { useChallengeFormatters } from './useChallengeFormatters';

/** Opens the challenge's detail. `statusText` replaces the remaining amount. */
export function ChallengeCard({ challenge, statusText, isPressable = true }) {
  const navigation = useNavigation();
  const { formatProgress, formatStatus } = useChallengeFormatters();

  const openDetail = () => navigation.navigate('ChallengeDetail', { challengeId: challenge.id });

  return (
    <Card onPress={isPressable ? openDetail : undefined} style={styles.card}>
      <ChallengeHeading challenge={challenge} />
      <Column gap="sm">
        <ChallengeProgressBar challenge={challenge} />
        <Row gap="none" justify="space-between" style={styles.figures}>
          <Text variant="secondary" weight="bold" color="text">
            {formatProgress(challenge)}
          </Text>
          <Text variant="caption">{statusText ?? formatStatus(challenge)}</Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  figures: { flexWrap: 'wrap', columnGap: spacing.sm },
});
