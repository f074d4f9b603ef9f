import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { HexagonBadge } from '../../components/HexagonBadge';
import { Row } from '../../components/Row';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

export function BalanceCard({ summary: { pointsBalance, pointsHeld, pointsEarnedTotal } }) {
  const { t } = useTranslation('battles');
  const { formatNumber, formatPoints } = useFormatters();

  return (
    <HeroCard>
      <Row justify="space-between">
        <Statistic
          label={t('history.balance')}
          value={formatPoints(pointsBalance)}
          size="large"
          color="points"
        />
        <HexagonBadge icon={Zap} tone="points" />
      </Row>
      <Row gap="xxxl">
        <Statistic label={t('history.earned')} value={formatNumber(pointsEarnedTotal)} />
        <Statistic label={t('history.held')} value={formatNumber(pointsHeld)} />
      </Row>
      <Text variant="secondary">{t('history.rankingHint')}</Text>
    </HeroCard>
  );
}
