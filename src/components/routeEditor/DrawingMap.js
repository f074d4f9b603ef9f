import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useProfile } from '../../data/useSession';
import { EditableMap } from '../map/EditableMap';
import { computeBounds, decodeCoordinates } from '../map/mapGeometry';
import { useRouteLines } from '../map/useRouteLines';
import { DrawingTools } from './DrawingTools';
import { useWaypointHistory } from './useWaypointHistory';
import { listDistinctIndexes, moveWaypoint } from './waypointEdits';
import { WaypointMenu } from './WaypointMenu';

const HOME_ZOOM = 10;
const LOCATION_ZOOM = 13;
const CAMERA_PADDING = { top: 80, bottom: 56 };

function buildInitialCamera({ waypoints, line, homeCentre }) {
  const coordinates = line ? decodeCoordinates(line.polyline) : waypoints;
  return waypoints.length > 1
    ? { bounds: computeBounds(coordinates), padding: CAMERA_PADDING }
    : { center: waypoints[0] ?? homeCentre, zoom: HOME_ZOOM };
}

/** `preview` queries the server's line through `waypoints`. Without it, straight lines join them. */
export function DrawingMap({ waypoints, preview, onChange }) {
  const { t } = useTranslation('routeEditor');
  const { haptics } = usePlatformAdapters();
  const { homeCentre } = useProfile();
  const [camera, setCamera] = useState(() =>
    buildInitialCamera({ waypoints, line: preview.currentData, homeCentre }),
  );
  const [selectedIndex, setSelectedIndex] = useState(null);
  const history = useWaypointHistory(waypoints, onChange);
  const routeLines = useRouteLines(preview.data);

  const straightLines = waypoints.length > 1 ? [{ coordinates: waypoints, isDashed: true }] : [];
  const markers = listDistinctIndexes(waypoints).map(index => ({
    id: String(index),
    kind: 'numbered',
    coordinate: waypoints[index],
    label: String(index + 1),
    accessibilityLabel: t('draw.waypoint', { number: index + 1 }),
    isSelected: index === selectedIndex,
    isDraggable: true,
  }));

  function addWaypoint(position) {
    haptics.triggerSelection();
    history.editWaypoints([...waypoints, position]);
  }

  function handleDragEnd(markerId, position) {
    history.editWaypoints(moveWaypoint(waypoints, Number(markerId), position));
  }

  function moveCamera({ lat, lon }) {
    setCamera({ center: { lat, lon }, zoom: LOCATION_ZOOM, revision: Date.now() });
  }

  return (
    <EditableMap
      accessibilityLabel={t('draw.mapLabel')}
      camera={camera}
      lines={routeLines ?? straightLines}
      markers={markers}
      onPress={addWaypoint}
      onMarkerPress={markerId => setSelectedIndex(Number(markerId))}
      onMarkerDragEnd={handleDragEnd}
    >
      <DrawingTools
        waypoints={waypoints}
        history={history}
        searchOrigin={waypoints.at(-1) ?? homeCentre}
        onLocate={moveCamera}
      />
      {selectedIndex !== null && (
        <WaypointMenu
          waypoints={waypoints}
          index={selectedIndex}
          onEdit={history.editWaypoints}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </EditableMap>
  );
}
