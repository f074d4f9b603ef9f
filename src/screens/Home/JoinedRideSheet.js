import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../components/AvatarStack';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { HeroCard } from '../../components/HeroCard';
import { JoinedRideRows } from '../../components/rideDay/JoinedRideRows';
import { RideStatePill } from '../../components/rides/RideStatePill';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

/** Confirms a join, since the ride then leaves the recommendations and invitations. */
export function JoinedRideSheet({ ride, onClose }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();

  function openScreen(screenName) {
    onClose();
    navigation.navigate(screenName, { rideId: ride.id });
  }

  const footer = (
    <>
      <Button label={t('joined.viewRide')} onPress={() => openScreen('RideDetail')} />
      <Button
        label={t('joined.openChat')}
        icon={MessageCircle}
        variant="secondary"
        onPress={() => openScreen('RideChat')}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('joined.title')} footer={footer} onClose={onClose}>
      <HeroCard isCompact>
        <Row gap="md">
          <RouteThumbnail cover={ride.cover} polyline={ride.thumbnailPolyline} />
          <Column gap="xs" isFlexible>
            <Text variant="subheading">{ride.title}</Text>
            <FactLine
              variant="secondary"
              facts={[formatDateTime(ride.startAt, ride.timeZone), ride.meetLabel]}
            />
          </Column>
        </Row>
        <Row justify="space-between">
          <AvatarStack riders={ride.participants} maxCount={6} />
          <RideStatePill ride={ride} />
        </Row>
      </HeroCard>
      <JoinedRideRows ride={ride} onClose={onClose} />
      <Text color="textSecondary">{t('joined.message')}</Text>
    </Sheet>
  );
}
