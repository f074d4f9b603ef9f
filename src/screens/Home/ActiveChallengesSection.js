import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { selectClosestChallenges } from '../../components/challenges/challengeProgress';
import { useChallenges } from '../../data/useChallenges';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

export function ActiveChallengesSection() {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { items } = useChallenges();

  return (
    <HomeSection
      title={t('active')}
      onSeeAll={() => navigation.navigate('Compete', { section: 'challenges' })}
    >
      {selectClosestChallenges(items, MAX_CARD_COUNT).map(challenge => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </HomeSection>
  );
}
