import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';
import { ChallengeHeading } from './ChallengeHeading';
import { MedalBurst } from './medal/MedalBurst';

/** `changes` are the `progress.challenges` of saved activities. */
export function ChallengeCelebration({ changes }) {
  const { t } = useTranslation('challenges');
  const { formatPoints } = useFormatters();

  const challenges = changes
    .filter(change => change.isNewlyCompleted)
    .sort((first, second) => second.points - first.points);
  const isSingle = challenges.length === 1;
  const points = challenges.reduce((total, challenge) => total + challenge.points, 0);

  if (challenges.length === 0) {
    return null;
  }
  return (
    <HeroCard>
      <Column gap="xs" accessible role="alert">
        <MedalBurst challenge={challenges[0]} />
        <Text variant="cardTitle" color={isSingle ? 'textSecondary' : 'text'} align="center">
          {t(isSingle ? 'celebration.single' : 'celebration.several', {
            challengeCount: challenges.length,
          })}
        </Text>
        {isSingle && (
          <Text variant="heading" align="center">
            {challenges[0].title}
          </Text>
        )}
        <Text variant="display" color="points" align="center">
          {t('increase', { amount: formatPoints(points) })}
        </Text>
      </Column>
      {!isSingle &&
        challenges.map(challenge => <ChallengeHeading key={challenge.id} challenge={challenge} />)}
    </HeroCard>
  );
}
