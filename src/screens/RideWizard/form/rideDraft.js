import { rideDraftSchema } from '../../../data/persisted/rideDraftSchema';
import { computeRepeatStart, listWeekendStarts } from './startTimes';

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
  const [startAt] = listWeekendStarts({ now, timeZone });
  return rideDraftSchema.parse({ values: { startAt, timeZone } });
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
      stops: ride.timeline.stops,
      stopsRouteId: ride.routeId,
      meetingPoint: { lat: ride.meetLat, lon: ride.meetLon, isLookedUp: true },
      meetLabel,
      paceBand: { minKmh: ride.paceMinKmh, maxKmh: ride.paceMaxKmh },
      isPaceChosen: true,
      capacity,
      visibility,
      isWeekly: ride.isWeekly,
      tags: ride.tags,
      bring: ride.bring,
      weatherCallLeadMinutes: ride.weatherCallLeadMinutes,
      invitees: [],
    },
  };
}

export function createRepeatDraft(ride, now) {
  const draft = createEditDraft({ ...ride, startAt: computeRepeatStart(ride, now) });
  // A ride that is still weekly publishes its own next ride.
  const values = { ...draft.values, isWeekly: false, previousRideId: ride.id };
  return rideDraftSchema.parse({ ...draft, values, stepName: 'title' });
}
