import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { useChallenges } from '../../data/useChallenges';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

function getProgressFraction({ progress, target }) {
  return progress.value / target;
}

/** The unfinished challenges that are closest to their targets. */
export function ActiveChallengesSection() {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { items } = useChallenges();

  const challenges = items
    .filter(challenge => !challenge.progress.completedAt)
    .sort((first, second) => getProgressFraction(second) - getProgressFraction(first))
    .slice(0, MAX_CARD_COUNT);

  return (
    <HomeSection
      title={t('active')}
      onSeeAll={() => navigation.navigate('Compete', { section: 'challenges' })}
    >
      {challenges.map(challenge => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </HomeSection>
  );
}
