import { pick } from 'es-toolkit';
import { buildPage } from '../../domain/page.js';
import { hasRideFinished } from '../../domain/rideDay.js';
import { isJoinedState } from '../../domain/rideRoles.js';
import { getRideEndAt } from '../../domain/rideStatus.js';
import { listPastRideKeys } from '../../repositories/myRideRepository.js';
import { presentRidePage } from './presentRide.js';

// The viewer's `ownRides` hold every ride of these sections.
const SECTION_PREDICATES = {
  upcoming: (ride, now) =>
    isJoinedState(ride.viewerState) && now < getRideEndAt(ride) && !hasRideFinished(ride, now),
  invited: (ride, now) => ride.viewerState === 'invited' && now < ride.startAt,
};

function isAfterCursor(ride, cursor) {
  const differenceMs = ride.startAt - cursor.startAt;
  return differenceMs === 0 ? ride.id > cursor.id : differenceMs > 0;
}

function listSectionRides(database, { user, ownRides, now }, { section, cursor, limit }) {
  if (section !== 'past') {
    return ownRides.filter(
      ride => SECTION_PREDICATES[section](ride, now) && (!cursor || isAfterCursor(ride, cursor)),
    );
  }
  return listPastRideKeys(database, {
    userId: user.id,
    finishedRideIds: ownRides.filter(ride => hasRideFinished(ride, now)).map(ride => ride.id),
    cursor,
    rowCount: limit + 1,
    now,
  });
}

export async function listMyRides(database, { viewer, query }) {
  const page = buildPage(await listSectionRides(database, viewer, query), {
    limit: query.limit,
    getCursor: ride => pick(ride, ['id', 'startAt']),
  });
  return presentRidePage(database, page, viewer);
}
