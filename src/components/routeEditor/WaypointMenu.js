import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { isSameCoordinate } from '../map/mapGeometry';
import { OptionSheet } from '../sheets/OptionSheet';
import { removeWaypoint } from './waypointEdits';

/** The actions on the waypoint at `index`. Each option's value is the edited list. */
export function WaypointMenu({ waypoints, index, onEdit, onClose }) {
  const { t } = useTranslation('routeEditor');

  const waypoint = waypoints[index];
  const options = [
    !isSameCoordinate(waypoint, waypoints.at(-1)) && {
      value: [...waypoints, waypoint],
      label: t('draw.returnHere'),
      icon: Repeat,
    },
    {
      value: removeWaypoint(waypoints, index),
      label: t('draw.deleteWaypoint'),
      icon: Trash2,
      isDestructive: true,
    },
  ];

  return (
    <OptionSheet
      isVisible
      title={t('draw.waypoint', { number: index + 1 })}
      options={options.filter(Boolean)}
      onSelect={onEdit}
      onClose={onClose}
    />
  );
}
