import { pick } from 'es-toolkit';
import { encodeCursor } from '../../domain/page.js';
import { getHomeCenter } from '../../geodata/regions.js';
import { presentRidePage } from '../rides/presentRide.js';
import { loadMatchingInputs } from './loadMatchingInputs.js';
import { buildSearchPage, searchRides } from './searchRides.js';
import { searchRidesOnPace } from './searchRidesOnPace.js';

const MAX_PIN_COUNT = 300;

export async function listRides(database, { user, query: { limit, ...criteria }, now }) {
  const { rides, resumeCursor, viewer } = await runQuery(database, {
    user,
    criteria,
    rowCount: limit + 1,
    now,
  });
  const page = resumeCursor
    ? { items: rides, nextCursor: encodeCursor(resumeCursor) }
    : buildSearchPage(rides, limit);
  return presentRidePage(database, page, viewer);
}

export async function listRidePins(database, { user, query, now }) {
  const criteria = { ...query, sort: 'date' };
  const { rides, resumeCursor } = await runQuery(database, {
    user,
    criteria,
    rowCount: MAX_PIN_COUNT + 1,
    now,
  });
  return {
    items: rides
      .slice(0, MAX_PIN_COUNT)
      .map(ride => pick(ride, ['id', 'meetLat', 'meetLon', 'fitScore'])),
    isTruncated: rides.length > MAX_PIN_COUNT || resumeCursor !== undefined,
  };
}

async function runQuery(database, { user, criteria, rowCount, now }) {
  const { sort, cursor, paceStatus, lat, lon, south, west, north, east, ...filters } = criteria;
  const inputs = await loadMatchingInputs(database, { userId: user.id, now });
  const { fitness, estimatePace } = inputs;
  const position = lat === undefined ? undefined : { lat, lon };
  const search = {
    userId: user.id,
    fitness,
    origin: position ?? getHomeCenter(user),
    filters: { ...filters, bounds: south === undefined ? null : { south, west, north, east } },
    // Without a score every ride ties, and ties go to the earlier start.
    sort: sort === 'fit' && !fitness ? 'date' : sort,
    cursor,
    rowCount,
    now,
  };
  const { rides, resumeCursor } = paceStatus
    ? await searchRidesOnPace(database, search, inputs)
    : { rides: await searchRides(database, search) };
  return { rides, resumeCursor, viewer: { user, estimatePace, position, now } };
}
