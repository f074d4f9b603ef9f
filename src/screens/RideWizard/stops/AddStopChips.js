import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { useListStopSuggestionsQuery } from '../../../data/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes } from '../../../theme/dimensions';
import { DEFAULT_MINUTES_BY_KIND } from './draftStops';

const COLLAPSED_SUGGESTION_COUNT = 2;
// A suggestion nearer than this to a stop is left out.
const MIN_SEPARATION_KM = 0.3;

function PillButton({ label, icon, tone, ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <StatusPill label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

/** `onAdd` receives a suggested stop. `onCreate` is for one of the organiser's own. */
export function AddStopChips({ routeId, stops, onAdd, onCreate }) {
  const { t } = useTranslation('ridePlan');
  const { formatDistance } = useFormatters();
  const { currentData } = useListStopSuggestionsQuery({ routeId });
  const [isExpanded, setIsExpanded] = useState(false);

  const suggestions = (currentData?.items ?? []).filter(({ distanceKm }) =>
    stops.every(stop => Math.abs(stop.distanceKm - distanceKm) >= MIN_SEPARATION_KM),
  );
  const visibleSuggestions = isExpanded
    ? suggestions
    : suggestions.slice(0, COLLAPSED_SUGGESTION_COUNT);
  const hiddenCount = suggestions.length - visibleSuggestions.length;

  function renderSuggestion({ kind, name, distanceKm }) {
    const label = name ?? t('stops.climbSuggestion', { distance: formatDistance(distanceKm, 0) });
    const stop = {
      kind,
      name: name ?? t('stops.climbName'),
      distanceKm,
      durationMinutes: DEFAULT_MINUTES_BY_KIND[kind],
    };
    return (
      <PillButton
        key={`${label} ${distanceKm}`}
        label={label}
        aria-label={t('stops.addLabel', { name: label })}
        icon={Plus}
        tone="accent"
        onPress={() => onAdd(stop)}
      />
    );
  }

  return (
    <ChipRow isWrapping>
      {visibleSuggestions.map(renderSuggestion)}
      {hiddenCount > 0 && (
        <PillButton
          label={t('stops.more', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <PillButton
        label={t('stops.add')}
        aria-label={t('stops.addTitle')}
        icon={Plus}
        tone="accent"
        onPress={onCreate}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
});
