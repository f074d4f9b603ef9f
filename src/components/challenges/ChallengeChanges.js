import { useTranslation } from 'react-i18next';
import { mergeChanges } from '../activities/mergeChanges';
import { SectionHeader } from '../SectionHeader';
import { ChallengeCard } from './ChallengeCard';
import { useChallengeFormatters } from './useChallengeFormatters';

/** The unfinished challenges among `changes`, the `progress.challenges` of saved activities. */
export function ChallengeChanges({ changes }) {
  const { t } = useTranslation('challenges');
  const { formatAmount } = useChallengeFormatters();

  const advancedChallenges = mergeChanges(changes, 'id').filter(change => !change.isNewlyCompleted);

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
