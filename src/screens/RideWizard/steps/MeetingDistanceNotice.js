import { useTranslation } from 'react-i18next';
import { computeDistanceM } from '../../../components/map/mapGeometry';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';
import { moveMeetingPin } from '../form/useMeetingPoint';

const FAR_DISTANCE_KM = 2;
const METRES_PER_KM = 1000;

/** Renders nothing while the meeting point is near the route's start. */
export function MeetingDistanceNotice({ wizard: { form, values, route } }) {
  const { t } = useTranslation('wizard');
  const { formatDistance } = useFormatters();

  const { meetingPoint } = values;
  const [routeStart] = route.coordinates;
  const distanceKm =
    meetingPoint && routeStart ? computeDistanceM(meetingPoint, routeStart) / METRES_PER_KM : 0;

  if (distanceKm < FAR_DISTANCE_KM) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('meeting.far', { distance: formatDistance(distanceKm, 0) })}
      action={{
        label: t('meeting.useRouteStart'),
        onPress: () => moveMeetingPin(form, routeStart, { isRouteStart: true }),
      }}
    />
  );
}
