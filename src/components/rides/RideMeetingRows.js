import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useToast } from '../../data/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

function buildMapsAppUrl({ meetLat, meetLon, meetLabel }) {
  const position = `${meetLat},${meetLon}`;
  return Platform.OS === 'ios'
    ? `maps://?ll=${position}&q=${encodeURIComponent(meetLabel)}`
    : `geo:${position}?q=${position}`;
}

export function RideMeetingRows({ ride }) {
  const { t } = useTranslation('rides');
  const { formatLongDate, formatTime } = useFormatters();
  const { showInfoToast } = useToast();

  const { startAt, timeZone, visibility } = ride;

  function openMapsApp() {
    Linking.openURL(buildMapsAppUrl(ride)).catch(() => showInfoToast(t('meeting.noMapsApp')));
  }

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
        onPress={openMapsApp}
      />
      <ListRow
        icon={visibility === 'friends' ? Lock : Globe}
        title={t(`visibility.${visibility}.title`)}
        subtitle={t(`visibility.${visibility}.description`)}
      />
    </RowGroup>
  );
}
