import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { StatisticRow } from '../../../components/StatisticRow';
import { Text } from '../../../components/Text';
import { FIELD_LIMITS } from '../../../data/generated/fieldLimits';

const RATINGS = FIELD_LIMITS.rateRidePace.rating.enum;

/** For the organiser. `counts` is null until the first five ratings. */
export function PaceTotalsCard({ counts }) {
  const { t } = useTranslation('rideDay');

  const buildStatistic = rating => ({ label: t(`pace.ratings.${rating}`), value: counts[rating] });

  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {t('pace.totalsTitle')}
      </Text>
      {counts && <StatisticRow statistics={RATINGS.map(buildStatistic)} />}
      <Text variant="secondary">{t(counts ? 'pace.totalsNote' : 'pace.noTotals')}</Text>
    </Card>
  );
}
