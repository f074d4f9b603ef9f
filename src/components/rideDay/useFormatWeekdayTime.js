import { useTranslation } from 'react-i18next';
import { moment } from '../../i18n/moment';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function from `(instant, timeZone)` to a text such as "Friday, 20:00". */
export function useFormatWeekdayTime() {
  const { t } = useTranslation('rideDay');
  const { formatTime, formatWeekday } = useFormatters();

  return (instant, timeZone) =>
    t('weekdayTime', {
      weekday: formatWeekday(moment.tz(instant, timeZone).day()),
      time: formatTime(instant, timeZone),
    });
}
