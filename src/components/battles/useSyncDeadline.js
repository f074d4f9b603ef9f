import { useBattles } from '../../data/battles/useBattles';
import { useFormatters } from '../../i18n/useFormatters';
import { acceptsManualEntry } from './battleStatus';

/** The formatted end of the first known battle in which a manual `entry` counts, if any. */
export function useSyncDeadline(entry) {
  const { formatDateTime } = useFormatters();
  const battle = useBattles('active').items.find(item => acceptsManualEntry(item, entry));
  return battle && formatDateTime(battle.endAt);
}
