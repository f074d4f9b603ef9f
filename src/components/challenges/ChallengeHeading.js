import Check from 'lucide-react-native/icons/check';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Column } from '../Column';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';
import { Medal } from './medal/Medal';
import { useChallengeFormatters } from './useChallengeFormatters';

/** `challenge` is a Challenge, or an AdminChallenge, which has no progress. */
export function ChallengeHeading({ challenge }) {
  const { formatPoints } = useFormatters();
  const { formatGoal } = useChallengeFormatters();
  const isCompactWidth = useIsCompactWidth();

  const isCompleted = Boolean(challenge.progress?.completedAt);
  const pointsPill = (
    <StatusPill
      label={formatPoints(challenge.points)}
      tone={isCompleted ? 'success' : 'warning'}
      icon={isCompleted && Check}
    />
  );

  return (
    <Row gap={isCompactWidth ? 'sm' : 'md'}>
      <Medal challenge={challenge} size={isCompactWidth ? 48 : 58} />
      <Column gap="none" isFlexible>
        <Row>
          <Text variant="cardTitle" isFlexible>
            {challenge.title}
          </Text>
          {isCompactWidth && pointsPill}
        </Row>
        <Text variant="secondary">{formatGoal(challenge)}</Text>
      </Column>
      {!isCompactWidth && pointsPill}
    </Row>
  );
}
