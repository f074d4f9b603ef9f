import { useBattles } from '../../data/battles/useBattles';
import { useFormatters } from '../../i18n/useFormatters';
import { acceptsManualEntry } from './battleStatus';

/** The formatted end of the first known battle that accepts a manual entry from `startedAt`. */
export function useSyncDeadline(startedAt) {
  const { formatDateTime } = useFormatters();
  const battle = useBattles('active').items.find(item => acceptsManualEntry(item, startedAt));
  return battle && formatDateTime(battle.endAt);
}
