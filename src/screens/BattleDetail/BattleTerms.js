import { useTranslation } from 'react-i18next';
import { useBattleFormatters } from '../../components/battles/useBattleFormatters';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';

function ManualShareCard({ battle }) {
  const { t } = useTranslation('battles');
  const { formatAmount, formatRivalName } = useBattleFormatters();

  function formatShare(manualValue, value) {
    if (manualValue === 0) {
      return t('detail.noManualRides');
    }
    return t('detail.manualShare', {
      amount: formatAmount(battle.metric, manualValue),
      percentage: Math.round((100 * manualValue) / value),
    });
  }

  return (
    <Card title={t('detail.enteredManually')}>
      <DetailRow label={t('you')} value={formatShare(battle.ownManualValue, battle.ownValue)} />
      <DetailRow
        label={formatRivalName(battle)}
        value={formatShare(battle.rivalManualValue, battle.rivalValue)}
      />
    </Card>
  );
}

export function BattleTerms({ battle }) {
  const { t } = useTranslation('battles');
  const { formatPoints } = useFormatters();
  const { formatPeriod } = useBattleFormatters();

  return (
    <>
      <Card>
        <DetailRow
          label={t('terms.stake')}
          value={t('terms.stakeEach', { points: formatPoints(battle.stake) })}
        />
        <DetailRow label={t('terms.period')} value={formatPeriod(battle)} />
        <DetailRow
          label={t('terms.countedRides')}
          value={t(battle.isRecordedOnly ? 'terms.recordedOnly' : 'terms.allRides')}
        />
      </Card>
      {battle.rivalValue !== null && !battle.isRecordedOnly && <ManualShareCard battle={battle} />}
      {!battle.outcome && <Notice tone="neutral" message={t(`detail.rules.${battle.status}`)} />}
    </>
  );
}
