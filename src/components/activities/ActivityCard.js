import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Card } from '../Card';
import { Column } from '../Column';
import { FactLine } from '../FactLine';
import { RouteThumbnail } from '../RouteThumbnail';
import { Row } from '../Row';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

export const ACTIVITY_THUMBNAIL_SIZE = 64;

/** Opens the activity's detail. `children` follow its statistics. */
export function ActivityCard({ activity, children, ...cardProps }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { formatDateTime, formatDistance, formatDuration, formatElevation, formatSpeed } =
    useFormatters();

  const details = [
    ...(isCompactWidth ? [] : [formatDuration(activity.movingTimeS)]),
    formatSpeed(activity.avgSpeedKmh),
    activity.isClimbingKnown ? formatElevation(activity.elevationGainM) : t('list.unknownClimbing'),
  ];

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
      {...cardProps}
    >
      <Row gap="md">
        <RouteThumbnail
          polyline={activity.thumbnailPolyline}
          icon={PencilLine}
          size={ACTIVITY_THUMBNAIL_SIZE}
        />
        <Column gap="none" isFlexible>
          <Text variant="caption">{formatDateTime(activity.startedAt, activity.timeZone)}</Text>
          <Text variant="subheading">{formatDistance(activity.distanceKm)}</Text>
          <FactLine variant="secondary" facts={details} />
        </Column>
      </Row>
      {children}
      {activity.vehicleDistanceKm > 0 && (
        <StatusPill
          icon={TrainFront}
          label={t('vehicle.label', { distance: formatDistance(activity.vehicleDistanceKm) })}
        />
      )}
      {activity.exclusionReason && (
        <StatusPill icon={EyeOff} label={t(`leftOut.labels.${activity.exclusionReason}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
