import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { FactLine } from '../../components/FactLine';
import { Row } from '../../components/Row';
import { StatisticRow } from '../../components/StatisticRow';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const PILLS_BY_RELATIONSHIP = {
  friends: { icon: Check, tone: 'success' },
  request_sent: { icon: Clock, tone: 'warning' },
  request_received: { icon: UserPlus, tone: 'accent' },
};

/** Earned points replace the share of "as advertised" ratings until there are enough of those. */
function RiderStatistics({ rider: { paceRange, organiserRecord, pointsEarnedTotal } }) {
  const { t } = useTranslation('friends');
  const { formatNumber, formatPaceBandValue } = useFormatters();

  const { ledRideCount, asAdvertisedShare } = organiserRecord;
  const statistics = [
    {
      quantity: 'speed',
      value: paceRange ? formatPaceBandValue(paceRange.minKmh, paceRange.maxKmh) : '–',
    },
    { label: t('rider.ridesLed'), value: formatNumber(ledRideCount) },
    asAdvertisedShare === null
      ? { label: t('rider.points'), value: formatNumber(pointsEarnedTotal), color: 'points' }
      : { label: t('rider.asAdvertised'), value: `${Math.round(100 * asAdvertisedShare)}%` },
  ];

  return <StatisticRow statistics={statistics} />;
}

export function RiderHero({ rider }) {
  const { t } = useTranslation('friends');
  const { formatMonth } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

  const { userId, displayName, photoId, introduction, areaName, relationship } = rider;
  const memberSince = t('rider.memberSince', { month: formatMonth(rider.memberSince) });
  const pill = PILLS_BY_RELATIONSHIP[relationship];

  return (
    <>
      <Row gap="lg">
        <Avatar
          name={displayName}
          userId={userId}
          photoId={photoId}
          size={isCompactWidth ? 68 : 84}
        />
        <Column gap="xs" isFlexible>
          <Text variant={isCompactWidth ? 'subheading' : 'heading'} role="heading">
            {displayName}
          </Text>
          <FactLine variant="secondary" facts={[areaName, memberSince]} />
          {pill && <StatusPill {...pill} label={t(`relationships.${relationship}`)} />}
        </Column>
      </Row>
      {Boolean(introduction) && <Text selectable>{introduction}</Text>}
      <RiderStatistics rider={rider} />
    </>
  );
}
