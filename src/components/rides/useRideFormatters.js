import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

// Beyond this difference, "within" would present a poor match as a good one.
const MAX_CLOSE_PACE_PERCENT = 20;

export function useRideFormatters() {
  const { t } = useTranslation('rides');
  const { formatDistance } = useFormatters();

  function formatFitReason({ fit, paceStatus }) {
    if (fit.isSlowedByClimbing) {
      return t('reason.steep');
    }
    const percent = fit.paceDifferencePercent;
    const isClose = percent <= MAX_CLOSE_PACE_PERCENT && paceStatus !== 'far_below_band';
    if (isClose) {
      return t('reason.paceWithin', { percent });
    }
    // `percent` ignores the route, so it can be large although the forecast is in the band.
    return paceStatus === 'in_band'
      ? t('reason.pacedForRoute')
      : t('reason.paceDiffers', { percent });
  }

  function formatTravelRadius(radiusKm) {
    return radiusKm === null
      ? t('travelRadius.any')
      : t('travelRadius.within', { distance: formatDistance(radiusKm, 0) });
  }

  /** Names the point from which the server measures distances for `profile`. */
  function formatOrigin({ homeTown, areaName, countryName }) {
    return homeTown ? t('origin.home') : t('origin.region', { region: areaName ?? countryName });
  }

  return { formatFitReason, formatOrigin, formatTravelRadius };
}
