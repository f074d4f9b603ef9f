import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChallengeCard } from '../../components/challenges/ChallengeCard';
import { selectClosestChallenges } from '../../components/challenges/challengeProgress';
import { HomeSection } from './HomeSection';

const MAX_CARD_COUNT = 2;

export function ActiveChallengesSection({ challenges }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();

  return (
    <HomeSection
      title={t('active')}
      onSeeAll={() => navigation.navigate('Compete', { section: 'challenges' })}
    >
      {selectClosestChallenges(challenges, MAX_CARD_COUNT).map(challenge => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </HomeSection>
  );
}
