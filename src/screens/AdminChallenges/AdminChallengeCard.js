import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChallengeHeading } from '../../components/challenges/ChallengeHeading';
import { StatusPill } from '../../components/StatusPill';

export function AdminChallengeCard({ challenge }) {
  const { t, i18n } = useTranslation('challenges');
  const navigation = useNavigation();

  const title = (i18n.language === 'ja' && challenge.titleJa) || challenge.title;

  return (
    <Card onPress={() => navigation.navigate('AdminChallengeForm', { challengeId: challenge.id })}>
      <ChallengeHeading challenge={{ ...challenge, title }} />
      {challenge.isFrozen && (
        <StatusPill icon={Lock} label={t('admin.awardCount', { count: challenge.awardCount })} />
      )}
    </Card>
  );
}
