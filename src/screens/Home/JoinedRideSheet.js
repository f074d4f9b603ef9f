import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../components/AvatarStack';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { RideStatePill } from '../../components/rides/RideStatePill';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { RouteThumbnail } from '../../components/RouteThumbnail';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';

/** Confirms a join, since the ride then leaves the recommendations and invitations. */
export function JoinedRideSheet({ ride, onClose }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatMeeting } = useRideFormatters();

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
          <RouteThumbnail polyline={ride.thumbnailPolyline} />
          <Column gap="xs" isFlexible>
            <Text variant="subheading">{ride.title}</Text>
            <Text variant="secondary">{formatMeeting(ride)}</Text>
          </Column>
        </Row>
        <Row justify="space-between">
          <AvatarStack riders={ride.participants} maxCount={6} />
          <RideStatePill ride={ride} />
        </Row>
      </HeroCard>
      <Text color="textSecondary">{t('joined.message')}</Text>
    </Sheet>
  );
}
