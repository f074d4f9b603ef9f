import { isEqual } from 'es-toolkit';
import { HttpError } from '../../HttpError.js';
import { updateRideDetails } from '../../repositories/rideRepository.js';
import { deleteRoute, findRouteDetail } from '../../repositories/routeRepository.js';
import { assertAcceptableText } from '../assertAcceptableText.js';
import { copyRouteForRide } from '../routes/routeAccess.js';
import { broadcastRideChanged } from '../socketEvents.js';
import { assertValidRide, resolveRide } from './buildRide.js';
import { scheduleExpectedPaces } from './expectedPaces.js';
import { refreshNotifiedCount } from './estimateAudience.js';
import { pickRideTexts, scheduleMatching } from './publishRide.js';
import { lockManagedRide } from './rideAccess.js';
import { notifyParticipants, RIDE_CHANGED } from './rideNotifications.js';
import { applyEditToSeries } from './rideSeries.js';
import { sendSeatAlerts } from './seatAlerts.js';
import { rescheduleWeatherCall } from './weatherCalls.js';
import { createShareToken } from './shareRide.js';

/** The changes that notify participants, each with the fields that are compared. */
const NOTIFIED_CHANGES = {
  time: ['startAt'],
  meetingPoint: ['meetLat', 'meetLon', 'meetLabel'],
  route: ['polyline', 'distanceKm', 'elevationGainM'],
  stops: ['stops'],
  pace: ['paceMinKmh', 'paceMaxKmh'],
};

export async function editRide(transaction, { rideId, user, changes, now }) {
  const ride = await lockManagedRide(transaction, { rideId, userId: user.id, now });
  const fields = { ...ride, ...changes };
  assertValidRide(fields, now);
  assertAcceptableText(pickRideTexts(changes), pickRideTexts(ride));
  if (fields.capacity < ride.joinedCount) {
    throw new HttpError(422, 'CAPACITY_UNDER_JOINED_COUNT', {
      field: 'capacity',
      values: { joinedCount: ride.joinedCount },
    });
  }

  const previousRoute = await findRouteDetail(transaction, ride.routeId);
  const isRouteReplaced = fields.routeId !== ride.routeId;
  const route = isRouteReplaced
    ? await copyRouteForRide(transaction, { ride: fields, user, now })
    : previousRoute;
  if (route.polyline !== previousRoute.polyline && ride.stops.length > 0 && !changes.stops) {
    throw new HttpError(422, 'STOPS_NOT_PLACED', { field: 'stops' });
  }
  const editedRide = await resolveRide(transaction, fields, route);
  // A revoked link stays revoked when the ride becomes public again.
  const shareToken =
    fields.visibility === ride.visibility ? ride.shareToken : createShareToken(fields);
  await updateRideDetails(transaction, { ...editedRide, shareToken });
  await rescheduleWeatherCall(transaction, { previousRide: ride, editedRide, now });
  await scheduleExpectedPaces(transaction, editedRide);
  if (isRouteReplaced) {
    await deleteRoute(transaction, previousRoute.id);
  }
  await applyEditToSeries(transaction, { ride: editedRide, route, changes, now });

  const changeNames = listChangeNames(
    { ...ride, polyline: previousRoute.polyline },
    { ...editedRide, polyline: route.polyline },
  );
  if (changeNames.length > 0) {
    const values = { changes: changeNames };
    await notifyParticipants(transaction, { ride, kind: RIDE_CHANGED, values, now });
  }
  if (editedRide.visibility !== ride.visibility) {
    await scheduleMatching(transaction, { rideId, now });
  }
  await refreshNotifiedCount(transaction, { rideId });
  await sendSeatAlerts(transaction, { rideId, now });
  await broadcastRideChanged(transaction, ride.id);
}

function listChangeNames(previousRide, editedRide) {
  return Object.keys(NOTIFIED_CHANGES).filter(name =>
    NOTIFIED_CHANGES[name].some(field => !isEqual(previousRide[field], editedRide[field])),
  );
}
