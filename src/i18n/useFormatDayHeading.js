import { useTranslation } from 'react-i18next';
import { moment } from './moment';
import { useFormatters } from './useFormatters';

/** Returns a function from an instant to "Today", "Yesterday" or its date, in the phone's zone. */
export function useFormatDayHeading() {
  const { t } = useTranslation('notifications');
  const { formatLongDate, timeZone } = useFormatters();

  return instant => {
    const today = moment.tz(timeZone);
    if (today.isSame(instant, 'day')) {
      return t('days.today');
    }
    return today.subtract(1, 'day').isSame(instant, 'day')
      ? t('days.yesterday')
      : formatLongDate(instant);
  };
}
