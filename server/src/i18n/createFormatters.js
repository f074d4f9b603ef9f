import { KM_PER_MILE, METRES_PER_FOOT } from '../domain/units.js';
import { LOCALES } from './translate.js';

const UNITS_BY_SYSTEM = {
  metric: {
    distance: { symbol: 'km', factor: 1 },
    speed: { symbol: 'km/h', factor: 1 },
    elevation: { symbol: 'm', factor: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', factor: 1 / KM_PER_MILE },
    speed: { symbol: 'mph', factor: 1 / KM_PER_MILE },
    elevation: { symbol: 'ft', factor: 1 / METRES_PER_FOOT },
  },
};

/** The measurement formatters take metric values, and return a number without its unit. */
export function createFormatters({ language, timeZone, unitSystem }) {
  const locale = LOCALES[language];
  const units = UNITS_BY_SYSTEM[unitSystem];
  const createDateFormat = options => new Intl.DateTimeFormat(locale, { ...options, timeZone });
  const formatNumber = (value, maximumFractionDigits) =>
    value.toLocaleString(locale, { maximumFractionDigits });

  return {
    units,
    formatDate: createDateFormat({ weekday: 'short', month: 'short', day: 'numeric' }).format,
    formatTime: createDateFormat({ hour: 'numeric', minute: '2-digit' }).format,
    formatDistance: distanceKm => formatNumber(distanceKm * units.distance.factor, 1),
    formatSpeed: speedKmh => formatNumber(speedKmh * units.speed.factor, 0),
    formatElevation: elevationM => formatNumber(elevationM * units.elevation.factor, 0),
  };
}
