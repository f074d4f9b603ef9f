import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { roundExpectedTimeS } from './roundExpectedTimeS';

/** The texts that describe a route in a list. One that is unknown is falsy. */
export function useRouteFacts(route) {
  const { t } = useTranslation('routes');
  const { formatDistance, formatDuration, formatElevation } = useFormatters();

  const { distanceKm, expectedPace, elevationGainM, distanceFromRiderKm } = route;
  return {
    shape: t(`shapes.${route.shape}`),
    distance: formatDistance(distanceKm, distanceKm < 20 ? 1 : 0),
    duration: expectedPace && formatDuration(roundExpectedTimeS(expectedPace)),
    climbing:
      elevationGainM !== null && t('climbing', { elevation: formatElevation(elevationGainM) }),
    distanceAway:
      Number.isFinite(distanceFromRiderKm) &&
      t('distanceAway', { distance: formatDistance(distanceFromRiderKm, 0) }),
  };
}
