import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { useRideUrl } from './useRideUrl';

/** Returns `addToCalendar()`, which opens the calendar's editor on the ride. It works offline. */
export function useRideCalendar(ride) {
  const { t } = useTranslation('sharing');
  const { calendar } = usePlatformAdapters();
  const { formatTime } = useFormatters();
  const { showInfoToast } = useToast();
  const url = useRideUrl(ride);

  return async function addToCalendar() {
    const meetingNote =
      ride.timeline &&
      t('calendar.meetAt', { time: formatTime(ride.timeline.meetAt, ride.timeZone) });
    const isOpened = await calendar.openEventEditor({
      title: ride.title,
      location: ride.meetLabel,
      startAt: ride.startAt,
      endAt: ride.expectedEndAt,
      notes: [meetingNote, ride.description, url].filter(Boolean).join('\n\n'),
    });
    if (!isOpened) {
      showInfoToast(t('calendar.unavailable'));
    }
  };
}
