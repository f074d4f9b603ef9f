import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';

const PILLS_BY_RELATIONSHIP = {
  friends: { icon: Check, tone: 'success' },
  request_sent: { icon: Clock, tone: 'warning' },
  request_received: { icon: UserPlus, tone: 'accent' },
};

export function RiderHero({ rider }) {
  const { t } = useTranslation('friends');
  const { formatNumber, formatPaceBandValue } = useFormatters();

  const { userId, displayName, areaName, paceRange, relationship } = rider;
  const pill = PILLS_BY_RELATIONSHIP[relationship];
  const statistics = [
    {
      label: t('common:statistics.pace'),
      quantity: 'speed',
      value: paceRange ? formatPaceBandValue(paceRange.minKmh, paceRange.maxKmh) : '–',
    },
    { label: t('rider.points'), value: formatNumber(rider.pointsEarnedTotal), color: 'points' },
    {
      label: t(rider.isViewer ? 'rider.groupRides' : 'rider.ridesTogether'),
      value: formatNumber(rider.commonRideCount),
    },
  ];

  return (
    <>
      <Column align="center">
        <Avatar name={displayName} userId={userId} size={84} />
      </Column>
      <Text variant="heading" align="center" role="heading">
        {displayName}
      </Text>
      <Row justify="center" style={styles.pills}>
        {Boolean(areaName) && <StatusPill icon={MapPin} label={areaName} />}
        {pill && <StatusPill {...pill} label={t(`relationships.${relationship}`)} />}
      </Row>
      <StatisticRow
        statistics={statistics.map(statistic => ({
          ...statistic,
          align: 'center',
          style: styles.statistic,
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, minWidth: '30%' },
  pills: { flexWrap: 'wrap', marginBottom: spacing.sm },
});
