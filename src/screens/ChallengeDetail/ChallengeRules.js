import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { useChallengeFormatters } from '../../components/challenges/useChallengeFormatters';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';

export function ChallengeRules({ challenge: { kind, basePoints, difficulty, points } }) {
  const { t } = useTranslation('challenges');
  const { formatPoints } = useFormatters();
  const { formatRule } = useChallengeFormatters();

  return (
    <Card title={t('detail.rules')}>
      <Text>{formatRule(kind)}</Text>
      <Text variant="secondary">{t('detail.lateRule')}</Text>
      <Divider />
      <DetailRow
        label={t('routes:difficulty')}
        value={t('routes:difficultyOfFive', { difficulty })}
      />
      <DetailRow
        label={t('reward')}
        value={t('rewardFormula', { basePoints, difficulty, points: formatPoints(points) })}
      />
    </Card>
  );
}
