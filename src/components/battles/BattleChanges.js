import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';
import { useBattleFormatters } from './useBattleFormatters';

/** One change for each battle: from its first `previousValue` to its last `value`. */
function mergeChanges(changes) {
  const changesById = new Map();
  for (const change of changes) {
    const { previousValue } = changesById.get(change.battleId) ?? change;
    changesById.set(change.battleId, { ...change, previousValue });
  }
  return [...changesById.values()];
}

/** `changes` are the `progress.battles` of saved activities, oldest first. */
export function BattleChanges({ changes }) {
  const { t } = useTranslation('battles');
  const { formatAmount, formatRivalName, formatStanding } = useBattleFormatters();

  return mergeChanges(changes).map(change => (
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
