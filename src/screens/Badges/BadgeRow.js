import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChallengeBadge } from '../../components/challenges/ChallengeBadge';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

function BadgeTile({ challenge }) {
  const navigation = useNavigation();
  const { formatPoints } = useFormatters();

  return (
    <Card
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
      style={styles.tile}
    >
      <ChallengeBadge challenge={challenge} size={64} />
      <Text variant="caption" weight="bold" color="text" align="center" style={styles.title}>
        {challenge.title}
      </Text>
      <Text variant="caption">{formatPoints(challenge.points)}</Text>
    </Card>
  );
}

export function BadgeRow({ challenges, columnCount }) {
  return (
    <Row gap="md" align="stretch">
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} isFlexible>
          {challenges[index] && <BadgeTile challenge={challenges[index]} />}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, alignSelf: 'stretch', marginTop: spacing.xs },
});
