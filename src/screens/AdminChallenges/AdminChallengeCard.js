import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { AdminChallengeHeading } from '../../components/challenges/AdminChallengeHeading';
import { useAwardCountText } from '../../components/challenges/useAwardCountText';
import { PillRow } from '../../components/PillRow';

export function AdminChallengeCard({ challenge }) {
  const { t } = useTranslation('challenges');
  const awardCountText = useAwardCountText(challenge);
  const navigation = useNavigation();

  const pills = [
    challenge.repeatsMonthly && { icon: Repeat, label: t('admin.repeatsMonthly'), tone: 'accent' },
    challenge.isFrozen && { icon: Lock, label: awardCountText },
  ].filter(Boolean);

  return (
    <Card onPress={() => navigation.navigate('AdminChallengeForm', { challengeId: challenge.id })}>
      <AdminChallengeHeading challenge={challenge} />
      <PillRow pills={pills} />
    </Card>
  );
}
