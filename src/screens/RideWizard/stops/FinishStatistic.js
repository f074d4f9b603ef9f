import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Statistic } from '../../../components/Statistic';
import { api } from '../../../data/api';
import { usePostResult } from '../../../data/usePostResult';
import { useFormatters } from '../../../i18n/useFormatters';

const UNKNOWN_TIME_TEXT = '–:––';

/** When the planned ride finishes. Until the organiser chooses a pace band, it is the suggested one. */
export function FinishStatistic({ route, wizard, size }) {
  const { t } = useTranslation('ridePlan');
  const { formatTimeWithoutZone } = useFormatters();
  const { routeId, startAt, paceMinKmh, paceMaxKmh, stops } = wizard.fields;
  const isReady = !wizard.paceSuggestion.isFetching && !wizard.areStopsOutdated;
  const body = useMemo(
    () => (isReady ? { routeId, startAt, paceMinKmh, paceMaxKmh, stops } : null),
    [isReady, routeId, startAt, paceMinKmh, paceMaxKmh, stops],
  );
  const { data: times } = usePostResult(api.endpoints.previewRideTimes, body);

  return (
    <Statistic
      label={t(route.shape === 'one_way' ? 'timeline.finishAbout' : 'timeline.backAbout')}
      value={
        times ? formatTimeWithoutZone(times.finishAt, wizard.values.timeZone) : UNKNOWN_TIME_TEXT
      }
      size={size}
    />
  );
}
