import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { AnnounceButton } from './AnnounceButton';

function getNotifiedTextKey({ visibility, notifiedCount }) {
  if (visibility === 'friends') {
    return 'organiser.notifiedFriends';
  }
  if (notifiedCount === null) {
    return 'organiser.notifying';
  }
  return notifiedCount === 0 ? 'organiser.notifiedNone' : 'organiser.notified';
}

export function OrganiserCard({ ride }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  const buttonProps = { variant: 'secondary', size: 'small', isFlexible: true };

  return (
    <Card>
      <Row gap="md">
        <HexagonBadge icon={Flag} size={44} />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">{t('organiser.title')}</Text>
          <Text variant="secondary">
            {ride.waitingCount > 0
              ? t('seatAlert.waitingCount', { count: ride.waitingCount })
              : t(getNotifiedTextKey(ride), { count: ride.notifiedCount })}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          {...buttonProps}
          label={t('common:actions.edit')}
          icon={Pencil}
          onPress={() => navigation.navigate('RideWizard', { editRideId: ride.id })}
        />
        <Button
          {...buttonProps}
          label={t('organiser.invite')}
          icon={UserPlus}
          onPress={() => navigation.navigate('RideInvite', { rideId: ride.id })}
        />
      </Row>
      <AnnounceButton rideId={ride.id} />
    </Card>
  );
}
