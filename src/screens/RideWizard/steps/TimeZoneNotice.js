import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';

/** Renders nothing when the ride's local time is the same as the phone's. */
export function TimeZoneNotice({ startAt, timeZone }) {
  const { t } = useTranslation('wizard');
  const { formatDateTime } = useFormatters();

  const localTime = formatDateTime(startAt, timeZone);
  const phoneTime = formatDateTime(startAt);

  if (localTime === phoneTime) {
    return null;
  }
  return <Notice icon={Globe} message={t('start.otherTimeZone', { localTime, phoneTime })} />;
}
