import { formatNumber, formatTrimmedNumber, roundDown, roundUp } from './numbers';
import { getDisplayUnit } from './units';

const FRACTION_DIGITS = { distance: 1, speed: 1, elevation: 0, time: 1, rides: 0 };
const NO_BREAK_SPACE = '\u00A0';

function splitDuration(durationS) {
  const totalMinutes = Math.round(durationS / 60);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Every formatter takes values in the API's units, and shows them in the rider's `units`. */
export function createMeasurementFormatters({ units, t }) {
  function getUnitLabel(quantity) {
    return t(`units.${getDisplayUnit(quantity, units).name}`);
  }

  function convertToDisplay(quantity, apiValue) {
    return apiValue / getDisplayUnit(quantity, units).apiUnitCount;
  }

  function convertFromDisplay(quantity, displayValue) {
    return displayValue * getDisplayUnit(quantity, units).apiUnitCount;
  }

  /** A unit stays on the line of its value. One written in Japanese follows without a space. */
  function appendUnit(quantity, text) {
    const isSingleRide = quantity === 'rides' && text === '1';
    const unit = isSingleRide ? t('units.ride') : getUnitLabel(quantity);
    return [text, unit].join(/^[a-z]/.test(unit) ? NO_BREAK_SPACE : '');
  }

  function formatValue(quantity, apiValue, fractionDigits = FRACTION_DIGITS[quantity]) {
    return formatNumber(convertToDisplay(quantity, apiValue), fractionDigits);
  }

  /** The initial text of a number field, without digit grouping. It is empty for null. */
  function formatFieldText(quantity, apiValue) {
    return apiValue === null ? '' : formatValue(quantity, apiValue).replaceAll(',', '');
  }

  function formatMeasurement(quantity, apiValue, fractionDigits) {
    return appendUnit(quantity, formatValue(quantity, apiValue, fractionDigits));
  }

  // Targets round up and progress down, so an incomplete challenge never displays as complete.
  function formatTargetValue(quantity, apiValue) {
    const displayValue = convertToDisplay(quantity, apiValue);
    return formatTrimmedNumber(roundUp(displayValue, FRACTION_DIGITS[quantity]));
  }

  /** The target as it is displayed, in API units. */
  function roundUpTarget(quantity, apiValue) {
    const displayValue = convertToDisplay(quantity, apiValue);
    return convertFromDisplay(quantity, roundUp(displayValue, FRACTION_DIGITS[quantity]));
  }

  function formatProgressValue(quantity, apiValue) {
    const displayValue = convertToDisplay(quantity, apiValue);
    return formatTrimmedNumber(roundDown(displayValue, FRACTION_DIGITS[quantity]));
  }

  function formatPaceBandValue(minKmh, maxKmh) {
    return `${formatValue('speed', minKmh, 0)}–${formatValue('speed', maxKmh, 0)}`;
  }

  function formatDuration(durationS) {
    const { hours, minutes } = splitDuration(durationS);
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
  }

  function formatDurationValue(durationS) {
    const { hours, minutes } = splitDuration(durationS);
    return `${hours}:${String(minutes).padStart(2, '0')}`;
  }

  return {
    getUnitLabel,
    convertToDisplay,
    convertFromDisplay,
    appendUnit,
    roundUpTarget,
    formatNumber,
    formatValue,
    formatFieldText,
    formatMeasurement,
    formatTargetValue,
    formatProgressValue,
    formatPaceBandValue,
    formatDuration,
    formatDurationValue,
    formatDistance: (distanceKm, digits) => formatMeasurement('distance', distanceKm, digits),
    formatSpeed: (speedKmh, digits) => formatMeasurement('speed', speedKmh, digits),
    formatElevation: elevationM => formatMeasurement('elevation', elevationM),
    formatPaceBand: (minKmh, maxKmh) => appendUnit('speed', formatPaceBandValue(minKmh, maxKmh)),
    formatPoints: points => t('points', { count: Math.abs(points), value: formatNumber(points) }),
    formatLabel: (label, quantity) => t('labelWithUnit', { label, unit: getUnitLabel(quantity) }),
  };
}
