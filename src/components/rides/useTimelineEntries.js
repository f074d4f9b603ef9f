import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { STOP_ICONS } from '../map/stopIcons';
import { useRideFormatters } from './useRideFormatters';

// The server's English label for a position, which must not follow "at".
const NEARBY_LABEL_PATTERN = /^Near (.+)/;

/** The rows of a ride detail's timeline, as `{at, icon, tone, title, facts}`, from meeting to finish. */
export function useTimelineEntries({ timeline, startAt, timeZone, meetLabel }) {
  const { t } = useTranslation('ridePlan');
  const { formatDate, formatTime, formatTimeWithoutZone } = useFormatters();
  const { listStopFacts } = useRideFormatters();

  function formatLocation(label) {
    const name = label.match(NEARBY_LABEL_PATTERN)?.[1];
    return name ? t('timeline.near', { name }) : t('timeline.at', { name: label });
  }

  const { finishLabel, earliestFinishAt, latestFinishAt } = timeline;
  const finishRange = t('timeline.range', {
    earliest: formatTimeWithoutZone(earliestFinishAt, timeZone),
    latest: formatTime(latestFinishAt, timeZone),
  });
  const entries = [
    {
      at: timeline.meetAt,
      icon: MapPin,
      tone: 'primary',
      title: t('timeline.meet', { location: formatLocation(meetLabel) }),
      facts: [t('timeline.rollOut', { time: formatTime(startAt, timeZone) })],
    },
    ...timeline.stops.map(stop => ({
      at: stop.arrivalAt,
      icon: STOP_ICONS[stop.kind],
      tone: 'accent',
      title: stop.name,
      facts: listStopFacts(stop),
    })),
    {
      at: timeline.finishAt,
      icon: Flag,
      tone: 'primary',
      title: t(finishLabel ? 'timeline.finish' : 'timeline.back', {
        location: formatLocation(finishLabel ?? meetLabel),
      }),
      facts: [earliestFinishAt !== latestFinishAt && finishRange],
    },
  ];
  const startDate = formatDate(startAt, timeZone);
  return entries.map(entry => {
    const date = formatDate(entry.at, timeZone);
    return date === startDate ? entry : { ...entry, facts: [date, ...entry.facts] };
  });
}
