import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChallengeHeading } from '../../components/challenges/ChallengeHeading';
import { useAwardCountText } from '../../components/challenges/useAwardCountText';
import { StatusPill } from '../../components/StatusPill';

export function AdminChallengeCard({ challenge }) {
  const { i18n } = useTranslation();
  const awardCountText = useAwardCountText(challenge);
  const navigation = useNavigation();

  const title = (i18n.language === 'ja' && challenge.titleJa) || challenge.title;

  return (
    <Card onPress={() => navigation.navigate('AdminChallengeForm', { challengeId: challenge.id })}>
      <ChallengeHeading challenge={{ ...challenge, title }} />
      {challenge.isFrozen && <StatusPill icon={Lock} label={awardCountText} />}
    </Card>
  );
}
