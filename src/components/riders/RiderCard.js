import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { FriendRequestButtons } from './FriendRequestButtons';
import { useFriendshipWrite } from './useFriendshipWrite';

const ACTIONS_BY_RELATIONSHIP = {
  none: { operationId: 'requestFriendship', icon: UserPlus, variant: 'accent' },
  request_sent: { operationId: 'cancelFriendRequest', icon: X, variant: 'control' },
};
const REASON_TONES = { same_pace: 'success', similar_habits: 'accent' };

function ActionButton({ rider, operationId, ...buttonProps }) {
  const { t } = useTranslation('friends');
  const writeProps = useFriendshipWrite(operationId, rider);

  const label = t(`actionLabels.${operationId}`, { name: rider.displayName });
  return <IconButton {...writeProps} {...buttonProps} label={label} />;
}

/** Opens the rider's page, and offers the next step of their friend request. */
export const RiderCard = memo(function RiderCard({ rider }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { formatPaceBand } = useFormatters();

  const { userId, displayName, areaName, paceRange, relationship, reasons } = rider;
  const action = ACTIONS_BY_RELATIONSHIP[relationship];
  const pace = paceRange && formatPaceBand(paceRange.minKmh, paceRange.maxKmh);
  // In a list of suggestions, Accept and Decline need this label.
  const showsRequestStatus =
    relationship === 'request_sent' || (relationship === 'request_received' && reasons);
  // The subtitle shows the area.
  const shownReasons = reasons?.filter(reason => reason !== 'same_area');

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={displayName} userId={userId} photoId={rider.photoId} />}
        title={displayName}
        subtitle={
          showsRequestStatus ? t(`relationships.${relationship}`) : joinFacts([pace, areaName])
        }
        trailing={action && <ActionButton key={relationship} rider={rider} {...action} />}
        onPress={() => navigation.navigate('Rider', { userId })}
      />
      {shownReasons && (
        <Row gap="xs" style={[styles.footer, styles.reasons]}>
          {shownReasons.map(reason => (
            <StatusPill key={reason} label={t(`reasons.${reason}`)} tone={REASON_TONES[reason]} />
          ))}
        </Row>
      )}
      {relationship === 'request_received' && (
        <FriendRequestButtons rider={rider} size="small" style={styles.footer} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingVertical: 2 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  reasons: { flexWrap: 'wrap' },
});
