import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

const SECONDS_PER_MINUTE = 60;

export function useRideFormatters() {
  const { t } = useTranslation('rides');
  const { convertToDisplay, formatDistance, formatDuration, formatMeasurement, formatSpeed } =
    useFormatters();

  /** Whole units, except that a value under 1 keeps a fraction digit so that it is not "0". */
  function formatRoundedMeasurement(quantity, value) {
    return formatMeasurement(quantity, value, convertToDisplay(quantity, value) < 1 ? 1 : 0);
  }

  /** Keeps a fraction digit where whole units would equal a limit of the ride's pace band. */
  function formatForecast(speedKmh, { paceMinKmh, paceMaxKmh }) {
    const limits = [paceMinKmh, paceMaxKmh].map(limitKmh => formatSpeed(limitKmh, 0));
    return formatSpeed(speedKmh, limits.includes(formatSpeed(speedKmh, 0)) ? 1 : 0);
  }

  function formatVerdictReason(ride) {
    const { kind, value } = ride.verdictReason;
    const formatAmount = {
      pace_within: () => value,
      expected_speed: () => formatForecast(value, ride),
      slowed_by_climbing: () => formatForecast(value, ride),
      faster_than_rider: () => formatRoundedMeasurement('speed', value),
      over_longest_distance: () => formatRoundedMeasurement('distance', value),
      over_typical_distance: () => formatRoundedMeasurement('distance', value),
      over_most_climbing: () => formatRoundedMeasurement('elevation', value),
      over_typical_climbing: () => formatRoundedMeasurement('elevation', value),
    }[kind];
    return t(`reason.${kind}`, { amount: formatAmount() });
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
