import { useTranslation } from 'react-i18next';
import { JoinButton } from '../../../components/rides/JoinButton';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';

/** Names the ride by its weekday when that identifies it, and otherwise by its date. */
export function JoinNextRideButton({ ride }) {
  const { t } = useTranslation('rideDay');
  const { formatDate, formatWeekday } = useFormatters();

  const start = moment.tz(ride.startAt, ride.timeZone);
  const label = start.isBetween(moment(), moment().add(1, 'week'), 'day', '(]')
    ? t('result.joinOnWeekday', { weekday: formatWeekday(start.day()) })
    : t('result.joinOnDate', { date: formatDate(ride.startAt, ride.timeZone) });

  return <JoinButton ride={ride} label={label} />;
}
