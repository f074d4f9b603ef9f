import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../Notice';
import { useFormatWeekdayTime } from './useFormatWeekdayTime';

function isDue({ dueAt }) {
  return Date.parse(dueAt) <= Date.now();
}

/** True while the answer is due, and after "We ride" until the next announcement. */
export function hasWeatherNews({ weatherCall, announcement }) {
  if (weatherCall?.status === 'confirmed') {
    return !announcement || announcement.postedAt < weatherCall.confirmedAt;
  }
  return weatherCall?.status === 'pending' && isDue(weatherCall);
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
  const state = isDue(weatherCall) ? 'due' : 'pending';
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
