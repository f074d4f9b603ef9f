import { addMonths } from '../../i18n/addMonths';
import { moment } from '../../i18n/moment';

/** The months after `previous`, up to and including `next`, on the straight line between them. */
function interpolateMonths(previous, next) {
  const monthCount = moment.utc(next.month).diff(moment.utc(previous.month), 'months');
  const stepKmh = (next.flatSpeedKmh - previous.flatSpeedKmh) / monthCount;
  return Array.from({ length: monthCount }, (_, index) => ({
    month: addMonths(previous.month, index + 1),
    flatSpeedKmh: previous.flatSpeedKmh + stepKmh * (index + 1),
  }));
}

/** Interpolates months without an activity, so that the chart's time axis stays linear. */
export function interpolateMissingMonths(paceTrend) {
  return paceTrend.flatMap((entry, index) =>
    index === 0 ? [entry] : interpolateMonths(paceTrend[index - 1], entry),
  );
}
