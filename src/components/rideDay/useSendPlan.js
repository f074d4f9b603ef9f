import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { useTimelineEntries } from '../rides/useTimelineEntries';

/** Returns a function that shares a ride detail's timeline as text, for a reader without the app. */
export function useSendPlan(ride) {
  const { t } = useTranslation('rideDay');
  const { share } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const { formatDistance, formatLongDate, formatTime } = useFormatters();
  const entries = useTimelineEntries(ride);

  const introduction = t('plan.introduction', {
    title: ride.title,
    date: formatLongDate(ride.startAt, ride.timeZone),
    distance: formatDistance(ride.distanceKm),
    name: ride.organiserName,
  });
  const lines = entries.map(({ at, title, facts }) =>
    joinFacts([`${formatTime(at, ride.timeZone)} ${title}`, ...facts]),
  );
  const message = [introduction, ...lines, ride.shareUrl].filter(Boolean).join('\n');

  return () => share.shareText({ message }).catch(showErrorToast);
}
