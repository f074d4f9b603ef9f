import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { useDirections } from '../useDirections';

export function RideMeetingRows({ ride }) {
  const { t } = useTranslation('rides');
  const { formatLongDate, formatTime } = useFormatters();
  const openDirections = useDirections();

  const { startAt, timeZone, visibility } = ride;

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
      <ListRow
        icon={visibility === 'friends' ? Lock : Globe}
        title={t(`visibility.${visibility}.title`)}
        subtitle={t(`visibility.${visibility}.description`)}
      />
    </RowGroup>
  );
}
