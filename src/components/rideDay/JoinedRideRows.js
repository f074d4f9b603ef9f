import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../ListRow';
import { useRideCalendar } from '../rides/useRideCalendar';
import { useTimelineEntries } from '../rides/useTimelineEntries';
import { RowGroup } from '../RowGroup';
import { runAfterClosing } from '../sheets/runAfterClosing';

/** The ride's timeline as text, for a reader without the app. */
function usePlanText(ride) {
  const { t } = useTranslation('rideDay');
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
  return [introduction, ...lines, ride.shareUrl].filter(Boolean).join('\n');
}

/** What a sheet offers a rider who has joined `ride`, a RideDetail. */
export function JoinedRideRows({ ride, onClose }) {
  const { t } = useTranslation('rideDay');
  const { share } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const addToCalendar = useRideCalendar(ride);
  const message = usePlanText(ride);

  const sendPlan = () => share.shareText({ message }).catch(showErrorToast);

  return (
    <RowGroup>
      <ListRow
        icon={CalendarPlus}
        title={t('sharing:calendar.add')}
        onPress={() => runAfterClosing(onClose, addToCalendar)}
      />
      <ListRow
        icon={House}
        title={t('plan.send')}
        onPress={() => runAfterClosing(onClose, sendPlan)}
      />
    </RowGroup>
  );
}
