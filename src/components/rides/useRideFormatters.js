import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';

// Beyond this difference, "within" would present a poor match as a good one.
const MAX_CLOSE_PACE_PERCENT = 20;

export function useRideFormatters() {
  const { t } = useTranslation('rides');
  const { formatDateTime, formatDistance, formatElevation, formatPaceBand } = useFormatters();

  function formatMeeting({ startAt, timeZone, meetLabel }) {
    return joinFacts([formatDateTime(startAt, timeZone), meetLabel]);
  }

  function formatTotals({ distanceKm, paceMinKmh, paceMaxKmh, elevationGainM }) {
    return joinFacts([
      formatDistance(distanceKm, 0),
      formatPaceBand(paceMinKmh, paceMaxKmh),
      elevationGainM !== null && formatElevation(elevationGainM),
    ]);
  }

  function formatFitReason({ fit, paceStatus }) {
    if (fit.isSlowedByClimbing) {
      return t('reason.steep');
    }
    const percent = fit.paceDifferencePercent;
    const isClose = percent <= MAX_CLOSE_PACE_PERCENT && paceStatus !== 'far_below_band';
    return t(isClose ? 'reason.paceWithin' : 'reason.paceDiffers', { percent });
  }

  function formatTravelRadius(radiusKm) {
    return radiusKm === null
      ? t('travelRadius.any')
      : t('travelRadius.within', { distance: formatDistance(radiusKm, 0) });
  }

  return { formatMeeting, formatTotals, formatFitReason, formatTravelRadius };
}
