import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Card } from '../../components/Card';
import { AdminChallengeHeading } from '../../components/challenges/AdminChallengeHeading';
import { useAwardCountText } from '../../components/challenges/useAwardCountText';
import { StatusPill } from '../../components/StatusPill';

export function AdminChallengeCard({ challenge }) {
  const awardCountText = useAwardCountText(challenge);
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('AdminChallengeForm', { challengeId: challenge.id })}>
      <AdminChallengeHeading challenge={challenge} />
      {challenge.isFrozen && <StatusPill icon={Lock} label={awardCountText} />}
    </Card>
  );
}
