import { pairs, sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { Tinypool } from 'tinypool';
import { createDatabase } from '../../database/createDatabase.js';
import { HttpError } from '../../HttpError.js';
import { getRoadDataVersion } from '../../repositories/roadRepository.js';

// Routing scales with the number of server processes.
const WORKER_COUNT = 1;
const WORKER_IDLE_TIMEOUT_MS = 60_000;
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 12 };
const MAX_QUEUED_LEG_COUNT = 50;
const ROUTE_TIMEOUT_MS = 10_000;
const CACHED_POINT_COUNT = 30_000;
const MAX_ROUTE_POINT_COUNT = 60_000;

const countPoints = leg => leg.points?.length ?? 1;

/** Routes in a worker thread, so that a search does not block the event loop. */
export function createRoadRouter({ databaseUrl, logger }) {
  // Callers may hold a connection of the server's pool, so waiting for another could deadlock.
  const database = createDatabase({ databaseUrl, logger });
  const workers = new Tinypool({
    filename: new URL('routingWorker.js', import.meta.url).href,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: WORKER_HEAP_LIMITS,
    // An idle worker's event loop must run, to notice a lost database connection.
    useAtomics: false,
  });
  // The pool starts another worker for the next leg.
  workers.on('error', error => logger.warn({ err: error }, 'The routing worker ended'));
  // The route editor sends every waypoint after each edit, which changes at most two legs.
  const legCache = new LRUCache({
    maxSize: CACHED_POINT_COUNT,
    sizeCalculation: countPoints,
  });

  /** `name` is an export of routingWorker.js. */
  async function findLeg(name, task) {
    const key = JSON.stringify(task);
    if (legCache.has(key)) {
      return legCache.get(key);
    }
    if (workers.queueSize >= MAX_QUEUED_LEG_COUNT) {
      throw new HttpError(503, 'ROUTING_BUSY');
    }
    const leg = await workers.run(task, { name });
    legCache.set(key, leg);
    return leg;
  }

  /** Resolves to `{points}` or `{straightReason}` for each pair of consecutive waypoints. */
  async function findLegs(waypoints) {
    const dataVersion = await getRoadDataVersion(database);
    if (dataVersion === null) {
      return pairs(waypoints, () => ({ straightReason: 'no_road_data' }));
    }
    const timeoutSignal = AbortSignal.timeout(ROUTE_TIMEOUT_MS);
    const legs = [];
    for (const [from, to] of pairs(waypoints)) {
      if (timeoutSignal.aborted) {
        throw new HttpError(503, 'ROUTING_BUSY');
      }
      legs.push(await findLeg('routeLeg', { from, to, dataVersion }));
      if (sum(legs, countPoints) > MAX_ROUTE_POINT_COUNT) {
        throw new HttpError(422, 'TOO_MANY_ROAD_POINTS', { field: 'waypoints' });
      }
    }
    return legs;
  }

  /** See findHintedLeg.js. It has no timeout, because only curators and operators reach it. */
  async function findHintedLeg({ waypoints, relationIds }) {
    const dataVersion = await getRoadDataVersion(database);
    if (dataVersion === null) {
      return { straightReason: 'no_road_data', waypoint: waypoints[0] };
    }
    return findLeg('routeHintedLeg', { waypoints, relationIds, dataVersion });
  }

  async function closeRouter() {
    await workers.destroy();
    await database.close();
  }

  return { findLegs, findHintedLeg, close: closeRouter };
}
