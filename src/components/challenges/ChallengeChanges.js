import { useTranslation } from 'react-i18next';
import { mergeChanges } from '../activities/mergeChanges';
import { SectionHeader } from '../SectionHeader';
import { ChallengeCard } from './ChallengeCard';
import { selectClosestChallenges } from './challengeProgress';
import { useChallengeFormatters } from './useChallengeFormatters';

// One activity changes the progress of most of the month's challenges.
const MAX_CHALLENGE_COUNT = 3;

/** The challenges closest to completion among `changes`, saved activities' `progress.challenges`. */
export function ChallengeChanges({ changes }) {
  const { t } = useTranslation('challenges');
  const { formatAmount } = useChallengeFormatters();

  const advancedChallenges = selectClosestChallenges(
    mergeChanges(changes, 'id'),
    MAX_CHALLENGE_COUNT,
  );

  function formatIncrease(change) {
    const amount = formatAmount(change, change.progress.value - change.previousValue);
    return change.kind === 'rally' ? t('increase', { amount }) : t('status.newBest');
  }

  if (advancedChallenges.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('advanced')} />
      {advancedChallenges.map(change => (
        <ChallengeCard
          key={change.id}
          challenge={change}
          statusText={formatIncrease(change)}
          isPressable={false}
        />
      ))}
    </>
  );
}
