export const FORECAST_COMPARISONS = ['on_forecast', 'in_range', 'faster', 'slower'];

const MAX_ON_FORECAST_ERROR = 0.03;

/** Compares a ridden `speedKmh` with the speed and the interval of `expectedPace`. */
export function compareWithForecast(speedKmh, expectedPace) {
  if (Math.abs(speedKmh / expectedPace.speedKmh - 1) <= MAX_ON_FORECAST_ERROR) {
    return 'on_forecast';
  }
  if (speedKmh > expectedPace.upperSpeedKmh) {
    return 'faster';
  }
  return speedKmh < expectedPace.lowerSpeedKmh ? 'slower' : 'in_range';
}
