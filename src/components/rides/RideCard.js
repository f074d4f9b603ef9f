import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { AvatarStack } from '../AvatarStack';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { ScoreRing } from '../ScoreRing';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ClashLabel } from './ClashLabel';
import { isRideOver } from './isRideOver';
import { RideStatePill } from './RideStatePill';
import { RideTags } from './RideTags';
import { SeatCount } from './SeatCount';
import { useRideFormatters } from './useRideFormatters';
import { VerdictRow } from './VerdictRow';

// On a narrower phone, the totals do not fit between a full-size thumbnail and the score ring.
const MIN_FULL_THUMBNAIL_WIDTH = 385;

function RideTotals({ ride: { distanceKm, paceMinKmh, paceMaxKmh, elevationGainM } }) {
  const { formatDistance, formatElevation, formatPaceBand } = useFormatters();

  const totals = [
    formatDistance(distanceKm, 0),
    formatPaceBand(paceMinKmh, paceMaxKmh),
    elevationGainM !== null && formatElevation(elevationGainM),
  ];

  return <Text variant="secondary">{joinFacts(totals)}</Text>;
}

function OrganiserRow({ ride }) {
  const { t } = useTranslation('rides');

  return (
    <>
      <AvatarStack riders={ride.participants} maxCount={3} size={26} />
      <Text variant="caption" numberOfLines={2} isFlexible>
        {t('ledBy', { name: ride.organiserName })}
      </Text>
    </>
  );
}

/** The verdict or, for a rider without activities, the effort. A ride that is over has neither. */
function RideAssessment({ ride }) {
  const { t } = useTranslation('ridePlan');

  if (isRideOver(ride)) {
    return <OrganiserRow ride={ride} />;
  }
  if (ride.fit !== null) {
    return <VerdictRow ride={ride} />;
  }
  const { pace, terrain } = ride.effort;
  return (
    <Column isFlexible>
      <FactLine
        variant="label"
        facts={[t(`effort.pace.${pace}.title`), terrain && t(`effort.terrain.${terrain}.title`)]}
      />
    </Column>
  );
}

/** A verdict takes the width of the seat count, unless the ride is full or for friends only. */
function RideBadge({ ride }) {
  if (isRideOver(ride) || ride.participantState === 'joined') {
    return <RideStatePill ride={ride} />;
  }
  const isRestricted = ride.status === 'full' || ride.visibility === 'friends';
  return (isRestricted || ride.verdict === null) && <SeatCount ride={ride} />;
}

/**
 * A ride summary that opens its detail. `children` lie outside the card's touch target, so they
 * may hold buttons.
 *
 * @param {object} props
 * @param {boolean} [props.showsDate] false under a heading that names the day.
 */
export const RideCard = memo(function RideCard({
  ride,
  showsDate = true,
  showsTags = false,
  children,
}) {
  const navigation = useNavigation();
  const { formatDateTime, formatTime } = useFormatters();
  const { formatDistanceAway } = useRideFormatters();
  const isCompactWidth = useIsCompactWidth();
  const hasCompactThumbnail = useIsCompactWidth(MIN_FULL_THUMBNAIL_WIDTH);

  const showsFit = ride.fit !== null && !isRideOver(ride);
  const hasTotalsRow = isCompactWidth && showsFit;
  const formatStart = showsDate ? formatDateTime : formatTime;

  const caption = (
    <FactLine
      variant="caption"
      numberOfLines={1}
      facts={[formatStart(ride.startAt, ride.timeZone), formatDistanceAway(ride)]}
    />
  );
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        style={styles.summary}
      >
        {isCompactWidth && (
          <Row>
            <Column isFlexible>{caption}</Column>
            <RideBadge ride={ride} />
          </Row>
        )}
        <Row>
          <RouteThumbnail
            cover={ride.cover}
            polyline={ride.thumbnailPolyline}
            size={hasCompactThumbnail ? sizes.compactThumbnail : sizes.thumbnail}
          />
          <View style={styles.texts}>
            {!isCompactWidth && caption}
            <Text variant="cardTitle">{ride.title}</Text>
            {!hasTotalsRow && <RideTotals ride={ride} />}
          </View>
          {showsFit && <ScoreRing score={ride.fitScore} verdict={ride.verdict} />}
        </Row>
        {hasTotalsRow && <RideTotals ride={ride} />}
        <Row>
          <RideAssessment ride={ride} />
          {!isCompactWidth && <RideBadge ride={ride} />}
        </Row>
        {showsTags && <RideTags ride={ride} />}
        <ClashLabel clash={ride.clash} />
      </Touchable>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: 10, padding: 14 },
  texts: { flex: 1, gap: 2, marginLeft: spacing.xs },
  actions: { gap: spacing.md, padding: 14, paddingTop: 0 },
});
