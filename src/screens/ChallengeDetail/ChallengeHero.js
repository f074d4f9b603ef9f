import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChallengeProgressBar } from '../../components/challenges/ChallengeProgressBar';
import { Medal } from '../../components/challenges/medal/Medal';
import { MedalBurst } from '../../components/challenges/medal/MedalBurst';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

function Deadline({ challenge: { daysLeft, lateEntry } }) {
  const { t } = useTranslation('challenges');
  const { formatDaysLeft, formatLastEntryDate } = useChallengeFormatters();

  return (
    <Text variant="secondary">
      {lateEntry
        ? t('addRidesBy', { lastDate: formatLastEntryDate(lateEntry) })
        : formatDaysLeft(daysLeft)}
    </Text>
  );
}

export function ChallengeHero({ challenge }) {
  const { t } = useTranslation('challenges');
  const { formatPoints } = useFormatters();
  const { formatCurrentValue, formatGoal, formatStatus, formatTarget } = useChallengeFormatters();

  const isCompleted = Boolean(challenge.progress.completedAt);
  const hasEnded = challenge.daysLeft === null && !challenge.lateEntry;

  return (
    <>
      <Column gap="xs" align="center">
        {isCompleted ? (
          <MedalBurst challenge={challenge} />
        ) : (
          <Medal challenge={challenge} size={96} />
        )}
        <Text variant="heading" role="heading" align="center">
          {challenge.title}
        </Text>
        <Text color="textSecondary" align="center">
          {formatGoal(challenge)}
        </Text>
      </Column>
      <Row gap="none" align="baseline" justify="space-between" style={styles.wrappingRow}>
        <Row align="baseline" accessible>
          <Text variant={challenge.metric === 'time' ? 'statisticSmall' : 'statisticLarge'}>
            {formatCurrentValue(challenge)}
          </Text>
          <Text variant="label" color="textSecondary">
            {challenge.kind === 'route'
              ? t('detail.covered')
              : t('detail.ofTarget', { target: formatTarget(challenge) })}
          </Text>
        </Row>
        <Text variant="subheading" color="points" style={styles.points}>
          {formatPoints(challenge.points)}
        </Text>
      </Row>
      <ChallengeProgressBar challenge={challenge} />
      <Row gap="none" justify="space-between" style={styles.wrappingRow}>
        <Row gap="xs">
          {isCompleted && <Icon icon={Check} size={16} color="success" />}
          <Text variant="label">
            {hasEnded && !isCompleted ? t('detail.ended') : formatStatus(challenge)}
          </Text>
        </Row>
        {!hasEnded && !isCompleted && <Deadline challenge={challenge} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap', columnGap: spacing.sm },
  points: { marginLeft: 'auto' },
});
