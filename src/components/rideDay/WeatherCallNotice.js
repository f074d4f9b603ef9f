import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../Notice';
import { useFormatWeekdayTime } from './useFormatWeekdayTime';

export function isWeatherCallDue({ weatherCall }) {
  return weatherCall?.status === 'pending' && Date.parse(weatherCall.dueAt) <= Date.now();
}

export function WeatherCallNotice({ ride }) {
  const { t } = useTranslation('rideDay');
  const { formatRelativeTime } = useFormatters();
  const formatWeekdayTime = useFormatWeekdayTime();

  const { weatherCall, organiserName: name } = ride;
  const context = ride.isOrganiser ? 'organiser' : ride.participantState;

  if (!weatherCall) {
    return null;
  }
  if (weatherCall.status === 'confirmed') {
    const relativeTime = formatRelativeTime(weatherCall.confirmedAt);
    const message = t('weather.confirmed', { name, relativeTime, context });
    return <Notice tone="success" icon={Sun} title={t('weather.weRide')} message={message} />;
  }
  const state = isWeatherCallDue(ride) ? 'due' : 'pending';
  const time = formatWeekdayTime(weatherCall.dueAt, ride.timeZone);
  return (
    <Notice
      tone="warning"
      icon={CloudSun}
      title={t(`weather.${state}.title`, { time, context })}
      message={
        ride.isOrganiser ? t(`weather.${state}.hint`) : t('weather.mailNote', { name, context })
      }
    />
  );
}
