import CheapRuler from 'cheap-ruler';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToPosition } from '../../../components/map/mapGeometry';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../i18n/useFormatters';
import { moveMeetingPin } from '../form/useMeetingPoint';

const FAR_DISTANCE_KM = 2;

function computeDistanceToLineKm(point, coordinates) {
  const ruler = new CheapRuler(point.lat, 'kilometers');
  const position = convertToPosition(point);
  const nearest = ruler.pointOnLine(coordinates.map(convertToPosition), position);
  return ruler.distance(position, nearest.point);
}

/** Renders nothing while the meeting point is near the route. */
export function MeetingDistanceNotice({ wizard: { form, values, route } }) {
  const { t } = useTranslation('wizard');
  const { formatDistance } = useFormatters();
  const { coordinates } = route;
  const { lat, lon } = values.meetingPoint ?? {};
  const distanceKm = useMemo(
    () =>
      lat !== undefined && coordinates.length > 1
        ? computeDistanceToLineKm({ lat, lon }, coordinates)
        : 0,
    [lat, lon, coordinates],
  );

  if (distanceKm < FAR_DISTANCE_KM) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('meeting.far', { distance: formatDistance(distanceKm, 0) })}
      action={{
        label: t('meeting.useRouteStart'),
        onPress: () => moveMeetingPin(form, coordinates[0], { isRouteStart: true }),
      }}
    />
  );
}
