import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../data/useToast';
import { MAX_WAYPOINT_COUNT } from './waypointEdits';

/** Adds undo and the waypoint limit to a controlled list of waypoints. */
export function useWaypointHistory(waypoints, onChange) {
  const { t } = useTranslation('routeEditor');
  const { showInfoToast } = useToast();
  const [history, setHistory] = useState([]);

  function editWaypoints(nextWaypoints) {
    if (nextWaypoints.length > MAX_WAYPOINT_COUNT) {
      showInfoToast(t('draw.tooManyWaypoints', { limit: MAX_WAYPOINT_COUNT }));
      return;
    }
    setHistory([...history, waypoints]);
    onChange(nextWaypoints);
  }

  // A restored drawing has no history, so undo removes its last waypoint.
  function undoEdit() {
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? waypoints.slice(0, -1));
  }

  return { editWaypoints, undoEdit, canUndo: history.length > 0 || waypoints.length > 0 };
}
