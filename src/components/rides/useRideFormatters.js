import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

const SECONDS_PER_MINUTE = 60;

/** The quantity of a verdict reason's `value`, by its `kind`. */
const REASON_QUANTITIES = {
  expected_speed: 'speed',
  faster_than_rider: 'speed',
  slowed_by_climbing: 'speed',
  over_longest_distance: 'distance',
  over_typical_distance: 'distance',
  over_most_climbing: 'elevation',
  over_typical_climbing: 'elevation',
};

export function useRideFormatters() {
  const { t } = useTranslation('rides');
  const { convertToDisplay, formatDistance, formatDuration, formatMeasurement } = useFormatters();

  /** Whole units, except that a value under 1 keeps a fraction digit so that it is not "0". */
  function formatRoundedMeasurement(quantity, value) {
    return formatMeasurement(quantity, value, convertToDisplay(quantity, value) < 1 ? 1 : 0);
  }

  function formatVerdictReason({ kind, value }) {
    const amount =
      kind === 'pace_within' ? value : formatRoundedMeasurement(REASON_QUANTITIES[kind], value);
    return t(`reason.${kind}`, { amount });
  }

  function formatDistanceAway({ distanceFromRiderKm }) {
    return t('distanceAway', {
      distance: formatRoundedMeasurement('distance', distanceFromRiderKm),
    });
  }

  /** Null unless `page` is empty and a ride exists elsewhere. */
  function formatNearestRide(page) {
    const distanceKm = page?.nearestRideDistanceKm ?? null;
    return distanceKm === null
      ? null
      : t('nearestRide', { distance: formatRoundedMeasurement('distance', distanceKm) });
  }

  /** Names the point from which the server measures distances for `profile`. */
  function formatOrigin({ homeTown, areaName, countryName }) {
    return homeTown ? t('origin.home') : t('origin.region', { region: areaName ?? countryName });
  }

  function formatDistanceFromHome({ distanceFromRiderKm }, profile) {
    const distance = formatRoundedMeasurement('distance', distanceFromRiderKm);
    return t('origin.distance', { distance, origin: formatOrigin(profile) });
  }

  function formatTravelRadius(radiusKm) {
    return radiusKm === null
      ? t('travelRadius.any')
      : t('travelRadius.within', { distance: formatDistance(radiusKm, 0) });
  }

  function listStopFacts({ distanceKm, durationMinutes }) {
    return [formatDistance(distanceKm, 0), formatDuration(durationMinutes * SECONDS_PER_MINUTE)];
  }

  return {
    formatDistanceAway,
    formatDistanceFromHome,
    formatNearestRide,
    formatOrigin,
    formatTravelRadius,
    formatVerdictReason,
    listStopFacts,
  };
}
