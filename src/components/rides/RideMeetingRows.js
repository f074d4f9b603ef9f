import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { useDirections } from '../useDirections';

/** Replaces the timeline while only the ride's summary is loaded. */
export function RideMeetingRows({ ride }) {
  const { t } = useTranslation('rides');
  const { formatLongDate, formatTime } = useFormatters();
  const openDirections = useDirections();

  const { startAt, timeZone } = ride;

  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        title={formatLongDate(startAt, timeZone)}
        subtitle={t('meeting.startTime', { time: formatTime(startAt, timeZone) })}
      />
      <ListRow
        icon={MapPin}
        title={ride.meetLabel}
        facts={[t('meeting.point'), t('meeting.openInMaps')]}
        onPress={() => openDirections({ lat: ride.meetLat, lon: ride.meetLon })}
      />
    </RowGroup>
  );
}
