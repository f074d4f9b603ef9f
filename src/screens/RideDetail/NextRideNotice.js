import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';

/** Renders only for a cancelled weekly ride whose next ride is not yet published. */
export function NextRideNotice({ ride }) {
  const { t } = useTranslation('weekly');
  const { formatDateTime } = useFormatters();

  if (ride.status !== 'cancelled' || !ride.nextStartAt) {
    return null;
  }
  return (
    <Notice
      icon={Repeat}
      title={t('next.title', { start: formatDateTime(ride.nextStartAt, ride.timeZone) })}
      message={t('next.message', {
        publishedAt: formatDateTime(ride.startAt, ride.timeZone),
        context: ride.isOrganiser ? 'organiser' : undefined,
      })}
    />
  );
}
