import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { getProgressFraction } from '../../components/challenges/challengeProgress';
import { Medal } from '../../components/challenges/medal/Medal';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { roundDown } from '../../i18n/numbers';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

/** The date of the award, or else the progress. */
function useMedalCaption(challenge) {
  const { t } = useTranslation('challenges');
  const { formatDayAndMonth } = useFormatters();
  const { formatProgress } = useChallengeFormatters();

  const { kind, progress } = challenge;
  if (progress.completedAt) {
    return formatDayAndMonth(progress.completedAt);
  }
  if (kind === 'route') {
    return progress.value > 0 ? formatProgress(challenge) : t('badges.notRidden');
  }
  return `${roundDown(100 * getProgressFraction(challenge), 0)}%`;
}

function MedalTile({ challenge }) {
  const navigation = useNavigation();
  const caption = useMedalCaption(challenge);
  const isCompactWidth = useIsCompactWidth();

  return (
    <Touchable
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
      style={styles.tile}
    >
      <Medal challenge={challenge} size={isCompactWidth ? 78 : 94} />
      <Text
        variant={isCompactWidth ? 'tiny' : 'caption'}
        weight="bold"
        color="text"
        align="center"
        numberOfLines={3}
        style={styles.title}
      >
        {challenge.title}
      </Text>
      <Text variant="caption" align="center">
        {caption}
      </Text>
    </Touchable>
  );
}

export function MedalGrid({ challenges }) {
  return (
    <Card style={styles.grid}>
      {challenges.map(challenge => (
        <MedalTile key={challenge.id} challenge={challenge} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  tile: { width: '33.3%', alignItems: 'center', paddingHorizontal: 2 },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
});
