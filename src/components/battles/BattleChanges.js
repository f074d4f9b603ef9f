import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { mergeChanges } from '../activities/mergeChanges';
import { Notice } from '../Notice';
import { useBattleFormatters } from './useBattleFormatters';

/** `changes` are the `progress.battles` of saved activities, oldest first. */
export function BattleChanges({ changes }) {
  const { t } = useTranslation('battles');
  const { formatAmount, formatRivalName, formatStanding } = useBattleFormatters();

  return mergeChanges(changes, 'battleId').map(change => (
    <Notice
      key={change.battleId}
      icon={Swords}
      title={t('change', {
        amount: formatAmount(change.metric, change.value - change.previousValue),
        name: formatRivalName(change),
      })}
      message={formatStanding({ ...change, ownValue: change.value })}
    />
  ));
}
