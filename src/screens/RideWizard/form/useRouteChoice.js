import { useEffect, useMemo, useState } from 'react';
import { decodeCoordinates } from '../../../components/map/mapGeometry';
import { useRouteEditor } from '../../../components/routeEditor/useRouteEditor';
import { isSourceComplete } from '../../../components/routeEditor/useRoutePreview';
import { api, useGetRouteQuery } from '../../../data/api';
import { isUnavailable } from '../../../data/apiErrors';
import { usePostResult } from '../../../data/usePostResult';

const UNPROCESSABLE_STATUS = 422;

/**
 * The route step's state: the editor, and for each mode the id of a stored route. A source becomes
 * a draft route on the server once `isConfirmed`, or to plan its stops. A file or an activity does
 * so at once, because only a stored track can be reversed.
 */
export function useRouteChoice(initialChoice, { defaultName, isConfirmed }) {
  const editor = useRouteEditor({
    initialMode: initialChoice.mode,
    initialSources: initialChoice.sources,
  });
  const { mode, source, preview } = editor;
  const [routeIds, setRouteIds] = useState(initialChoice.routeIds);
  const [isPlanningStops, setIsPlanningStops] = useState(false);
  const routeQuery = useGetRouteQuery({ id: routeIds[mode] }, { skip: !routeIds[mode] });

  // A draft's route may have been deleted. A source is then stored again; a picked route is
  // cleared.
  const routeId = isUnavailable(routeQuery.error) ? undefined : routeIds[mode];
  const isSourceUsable = isSourceComplete(source) && preview.error?.status !== UNPROCESSABLE_STATUS;
  const isTrackReady = mode !== 'draw' && Boolean(preview.currentData);
  const needsSaving =
    !routeId && isSourceUsable && (isConfirmed || isPlanningStops || isTrackReady);
  const newRoute = useMemo(
    () => (needsSaving ? { name: defaultName, ...source, isDraft: true } : null),
    [needsSaving, defaultName, source],
  );
  const saving = usePostResult(api.endpoints.createRoute, newRoute);
  const savedRouteId = saving.currentData?.id;

  useEffect(() => {
    if (savedRouteId) {
      setRouteIds(current => ({ ...current, [mode]: savedRouteId }));
    }
  }, [savedRouteId, mode]);

  const line = preview.currentData ?? routeQuery.currentData;
  const unroutedWaypoints = preview.error && source.waypoints;
  const coordinates = useMemo(
    () => (line ? decodeCoordinates(line.polyline) : (unroutedWaypoints ?? [])),
    [line, unroutedWaypoints],
  );

  function setRouteId(nextRouteId) {
    setRouteIds(current => ({ ...current, [mode]: nextRouteId }));
  }

  function setSource(nextSource) {
    setRouteId(undefined);
    editor.setSource(nextSource);
  }

  return {
    editor: { ...editor, setSource },
    routeIds,
    routeId,
    setRouteId,
    routeQuery,
    line,
    coordinates,
    saving,
    isPlanningStops,
    setIsPlanningStops,
    hasRoute: Boolean(routeId) || isSourceUsable,
  };
}
