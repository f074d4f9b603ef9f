import { computeRepeatStart, listWeekendStarts } from './startTimes';

/**
 * @typedef {object} RideDraft
 * @property {string} stepName The step on which the wizard opens.
 * @property {object} values The form's values. `timeZone` is the phone's until a meeting point has
 *   been looked up, and `paceBand` follows the organiser's forecast until `isPaceChosen`.
 * @property {{mode: string, sources: object, routeIds: object}} route The route step's state, with
 *   an editor source and a stored route's id for each mode.
 */

const DEFAULT_PACE_BAND = { minKmh: 20, maxKmh: 24 };
const DEFAULT_CAPACITY = 8;

/** A drawn route opens in the editor, so that its waypoints can be adjusted. */
function buildRouteChoice({
  id,
  curated,
  isOverview,
  waypoints,
  elevationProfile,
  elevationGainM,
}) {
  if (curated || isOverview || waypoints.length === 0) {
    const mode = curated ? 'curated' : 'saved';
    return { mode, sources: {}, routeIds: { [mode]: id } };
  }
  const source = {
    waypoints: waypoints.map(({ lat, lon }) => ({ lat, lon })),
    elevationGainM: elevationProfile ? null : elevationGainM,
  };
  return { mode: 'draw', sources: { draw: source }, routeIds: { draw: id } };
}

export function createEmptyDraft({ now, timeZone }) {
  return {
    stepName: 'title',
    route: { mode: 'draw', sources: {}, routeIds: {} },
    values: {
      title: '',
      description: '',
      startAt: listWeekendStarts({ now, timeZone })[0],
      timeZone,
      hasRoute: false,
      meetingPoint: null,
      meetLabel: '',
      paceBand: DEFAULT_PACE_BAND,
      isPaceChosen: false,
      capacity: DEFAULT_CAPACITY,
      visibility: 'public',
      invitees: [],
    },
  };
}

export function createRouteDraft(route, { now, timeZone }) {
  const draft = createEmptyDraft({ now, timeZone });
  return {
    ...draft,
    route: buildRouteChoice(route),
    values: { ...draft.values, title: route.name },
  };
}

export function createEditDraft(ride) {
  const { title, description, startAt, timeZone, meetLabel, capacity, visibility } = ride;
  return {
    stepName: 'preview',
    route: buildRouteChoice(ride.route),
    values: {
      title,
      description,
      startAt,
      timeZone,
      hasRoute: true,
      meetingPoint: { lat: ride.meetLat, lon: ride.meetLon, label: meetLabel, isLookedUp: true },
      meetLabel,
      paceBand: { minKmh: ride.paceMinKmh, maxKmh: ride.paceMaxKmh },
      isPaceChosen: true,
      capacity,
      visibility,
      invitees: [],
    },
  };
}

export function createRepeatDraft(ride, now) {
  const draft = createEditDraft({ ...ride, startAt: computeRepeatStart(ride, now) });
  return { ...draft, stepName: 'title' };
}
