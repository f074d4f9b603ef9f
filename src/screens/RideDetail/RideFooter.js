import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CountBadge } from '../../components/CountBadge';
import { InvitationButtons } from '../../components/rides/InvitationButtons';
import { isRideOver } from '../../components/rides/isRideOver';
import { JoinButton } from '../../components/rides/JoinButton';
import { Row } from '../../components/Row';
import { useGetChatQuery } from '../../data/api';
import { appendBadgeCount } from '../../i18n/appendBadgeCount';
import { spacing } from '../../theme/dimensions';
import { LeaveRideButton } from './LeaveRideButton';

function ChatButton({ rideId, variant }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const unreadCount = useGetChatQuery({ id: rideId }).currentData?.unreadCount;

  return (
    <View style={styles.button}>
      <Button
        label={t('detail.chat')}
        aria-label={appendBadgeCount(t('detail.chat'), unreadCount)}
        icon={MessageCircle}
        variant={variant}
        onPress={() => navigation.navigate('RideChat', { rideId })}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

export function RideFooter({ ride }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();

  const hasJoined = ride.participantState === 'joined';

  if (isRideOver(ride)) {
    return (
      <Row>
        {hasJoined && <ChatButton rideId={ride.id} variant="secondary" />}
        <Button
          label={t('detail.rideAgain', { context: ride.status })}
          isDisabled={ride.route.isLineErased}
          onPress={() => navigation.navigate('RideWizard', { repeatRideId: ride.id })}
          style={styles.button}
        />
      </Row>
    );
  }
  if (hasJoined) {
    return (
      <Row>
        {ride.canLeave && <LeaveRideButton rideId={ride.id} />}
        <ChatButton rideId={ride.id} />
      </Row>
    );
  }
  return ride.participantState === 'invited' ? (
    <InvitationButtons ride={ride} />
  ) : (
    <JoinButton ride={ride} />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  badge: { position: 'absolute', top: -spacing.xs, right: spacing.xs },
});
