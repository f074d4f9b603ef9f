import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Statistic } from '../Statistic';
import { StatisticRow } from '../StatisticRow';
import { StatusPill } from '../StatusPill';

export function FitnessHeadline({ profile, hasChevron = false }) {
  const { t } = useTranslation('activities');
  const { formatNumber, formatValue } = useFormatters();

  const statistics = [
    {
      label: t('fitness.typicalDistance'),
      quantity: 'distance',
      value: formatValue('distance', profile.typicalDistanceKm, 0),
    },
    { quantity: 'elevation', value: profile.typicalElevationM },
    { label: t('fitness.recentRides'), value: formatNumber(profile.ridesLast28d) },
  ];

  return (
    <>
      <Row>
        <Column isFlexible>
          <Statistic
            label={t('fitness.pace')}
            quantity="speed"
            value={profile.ftpProxySpeedKmh}
            size="large"
          />
        </Column>
        {profile.speedBeforeBreakKmh !== null && (
          <StatusPill tone="warning" icon={Sprout} label={t('fitness.eased')} />
        )}
        {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
      </Row>
      <StatisticRow statistics={statistics} />
    </>
  );
}
