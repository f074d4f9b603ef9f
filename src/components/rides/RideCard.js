import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { AvatarStack } from '../AvatarStack';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { isRideOver } from './isRideOver';
import { PaceStatusPill } from './PaceStatusPill';
import { RideStatePill } from './RideStatePill';
import { useRideFormatters } from './useRideFormatters';

function RideCardFooter({ ride, showsFit }) {
  const { t } = useTranslation('rides');
  const { formatFitReason } = useRideFormatters();
  const publicRideIcon = useIsCompactWidth() ? null : Users;

  const { joinedCount, capacity } = ride;
  const icon = ride.visibility === 'friends' ? Lock : publicRideIcon;

  return (
    <Row>
      {showsFit ? (
        <Row style={styles.fit}>
          <PaceStatusPill paceStatus={ride.paceStatus} />
          <Text variant="caption">{formatFitReason(ride)}</Text>
        </Row>
      ) : (
        <>
          <AvatarStack riders={ride.participants} maxCount={3} size={26} />
          <Text variant="caption" numberOfLines={1} style={styles.organiser}>
            {t('ledBy', { name: ride.organiserName })}
          </Text>
        </>
      )}
      <Row gap="xs">
        {icon && <Icon icon={icon} size={14} color="textSecondary" />}
        <Text variant="caption">
          {ride.status === 'full' ? t('state.full') : t('seats', { joinedCount, capacity })}
        </Text>
      </Row>
    </Row>
  );
}

/**
 * A ride summary that opens its detail. `children` lie outside the card's touch target, so they
 * may hold buttons.
 *
 * @param {object} props
 * @param {boolean} [props.showsDate] false under a heading that names the day.
 * @param {boolean} [props.showsDistanceAway] Replaces the meeting point, where it is known.
 */
export const RideCard = memo(function RideCard({
  ride,
  showsDate = true,
  showsDistanceAway = false,
  children,
}) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { formatDateTime, formatDistance, formatTime } = useFormatters();
  const { formatTotals } = useRideFormatters();

  const showsFit = ride.fit !== null && !isRideOver(ride);
  const formatStart = showsDate ? formatDateTime : formatTime;
  const location =
    showsDistanceAway && ride.distanceFromRiderKm !== null
      ? t('distanceAway', { distance: formatDistance(ride.distanceFromRiderKm, 0) })
      : ride.meetLabel;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        style={styles.summary}
      >
        <Row gap="md">
          <RouteThumbnail polyline={ride.thumbnailPolyline} />
          <Column gap="xs" isFlexible>
            <Row>
              <Column gap="none" isFlexible>
                <RideStatePill ride={ride} style={styles.state} />
                <Text variant="caption" numberOfLines={2}>
                  {joinFacts([formatStart(ride.startAt, ride.timeZone), location])}
                </Text>
                <Text variant="cardTitle" numberOfLines={3}>
                  {ride.title}
                </Text>
              </Column>
              {showsFit && <ScoreRing score={ride.fitScore} />}
            </Row>
            <Text variant="secondary">{formatTotals(ride)}</Text>
          </Column>
        </Row>
        <RideCardFooter ride={ride} showsFit={showsFit} />
      </Touchable>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.md, padding: 14 },
  state: { marginBottom: spacing.xs },
  organiser: { flex: 1 },
  fit: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
  actions: { gap: spacing.md, padding: 14, paddingTop: 0 },
});
