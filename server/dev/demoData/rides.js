import { readFile } from 'node:fs/promises';
import { autoType, csvParse } from 'd3-dsv';
import { randomLcg } from 'd3-random';
import { compact, sortBy, uniq } from 'es-toolkit';
import moment from 'moment-timezone';
import { computeClimbingSlowdown } from '../../src/domain/climbingConversion.js';
import { suggestPaceBand } from '../../src/domain/ridePlan.js';
import { deleteRoute } from '../../src/repositories/routeRepository.js';
import { newRouteSchema } from '../../src/schemas/routeSchemas.js';
import { notifyMatchingRiders } from '../../src/services/matching/notifyMatchingRiders.js';
import { cancelRide } from '../../src/services/rides/cancelRide.js';
import { joinRide } from '../../src/services/rides/participation.js';
import { publishRide } from '../../src/services/rides/publishRide.js';
import { saveRoute } from '../../src/services/routes/savedRoutes.js';
import { TEST_LOGINS } from '../testLogins.js';
import { EXTRAS_BY_RIDE_TITLE } from './demoRideExtras.js';
import { getDemoRoute } from './demoRoutes.js';
import { findExactCuratedRoute } from './routes.js';

// A row of demoRides.csv is a plan. Its `week` is 0 for the seven days after today, and -1 for the
// seven before. `flatSpeedKmh` is the group's speed on the flat, which sets the band and the riders.

const PLANS_URL = new URL('./demoRides.csv', import.meta.url);
const PUBLISHING_INTERVAL_MINUTES = 40;
const JOINING_INTERVAL_MINUTES = 7;
const SPEED_JITTER_KMH = 2;

function getStartAt({ week, start, organiserKey, joinedKey }, { region }, now) {
  const today = moment.tz(now, region === 'california' ? 'America/Los_Angeles' : 'Asia/Tokyo');
  const [weekday, hour, minute] = start.split(/[ :]/);
  const dayCount = (today.clone().day(weekday).day() - today.day() + 7) % 7;
  const dayOffset = dayCount + 7 * (dayCount === 0 && week >= 0 ? week + 1 : week);
  const hasTestLogin = TEST_LOGINS.some(({ key }) => key === organiserKey || key === joinedKey);
  // A joined ride of yesterday or tomorrow would lead a test login's Home, so it moves a week away.
  const weekShift = hasTestLogin && Math.abs(dayOffset) === 1 ? dayOffset : 0;
  return today
    .add({ days: dayOffset, weeks: weekShift })
    .startOf('day')
    .set({ hour, minute })
    .toDate();
}

/** The organiser, then the other joined riders. Test logins take part only where a plan names them. */
function selectGroup(plan, { region, riders, random }) {
  const findRider = key => riders.find(rider => rider.key === key);
  const candidates = riders
    .filter(rider => rider.key.startsWith(region) && rider.key !== plan.invitedKey)
    .map(rider => ({
      rider,
      speedGapKmh: Math.abs(rider.flatSpeedKmh - plan.flatSpeedKmh) + random() * SPEED_JITTER_KMH,
    }));
  const closestRiders = sortBy(candidates, ['speedGapKmh']).map(({ rider }) => rider);
  const organiser = findRider(plan.organiserKey) ?? closestRiders[0];
  const group = uniq(compact([organiser, findRider(plan.joinedKey), ...closestRiders]));
  return group.slice(0, plan.riderCount);
}

async function publishPlan(transaction, { plan, user, inviteeIds, startAt, now }) {
  const { name, coordinates, startLabel } = getDemoRoute(plan.routeKey);
  const curatedRoute = await findExactCuratedRoute(transaction, plan.routeKey);
  const route =
    curatedRoute ??
    (await saveRoute(
      { transaction },
      { user, body: newRouteSchema.parse({ name, coordinates }), now },
    ));
  const body = {
    title: plan.title,
    description: plan.description,
    startAt,
    meetLat: coordinates[0].lat,
    meetLon: coordinates[0].lon,
    meetLabel: startLabel,
    routeId: route.id,
    ...suggestPaceBand({ speedKmh: plan.flatSpeedKmh / computeClimbingSlowdown(route) }, route),
    capacity: plan.capacity,
    visibility: plan.visibility ?? 'public',
    inviteeIds,
    ...EXTRAS_BY_RIDE_TITLE[plan.title],
  };
  const rideId = await publishRide(transaction, { user, body, now });
  if (!curatedRoute) {
    // The ride has its own copy, and the organiser's list would repeat a route for every ride.
    await deleteRoute(transaction, route.id);
  }
  return rideId;
}

async function seedRide(transaction, { plan, ageMinutes, riders, random, now }) {
  const route = getDemoRoute(plan.routeKey);
  const startAt = getStartAt(plan, route, now);
  const [user, ...participants] = selectGroup(plan, { region: route.region, riders, random });
  const inviteeIds = riders.filter(rider => rider.key === plan.invitedKey).map(rider => rider.id);
  const clock = moment(Math.min(now, startAt)).subtract(ageMinutes, 'minutes');
  const advanceClock = () => clock.add(JOINING_INTERVAL_MINUTES, 'minutes').toDate();

  const publishedAt = clock.toDate();
  const rideId = await publishPlan(transaction, {
    plan,
    user,
    inviteeIds,
    startAt,
    now: publishedAt,
  });
  await notifyMatchingRiders(transaction, { rideId, now: plan.week < 0 ? now : publishedAt });
  for (const { id: userId } of participants) {
    await joinRide(transaction, { rideId, userId, now: advanceClock() });
  }
  if (plan.cancellationReason) {
    const reason = plan.cancellationReason;
    await cancelRide(transaction, { rideId, userId: user.id, reason, now: advanceClock() });
  }
}

export async function seedRides(transaction, { riders, now }) {
  const plans = csvParse(await readFile(PLANS_URL, 'utf8'), autoType);
  const random = randomLcg(0.7);
  for (const [index, plan] of plans.entries()) {
    const ageMinutes = (plans.length - index) * PUBLISHING_INTERVAL_MINUTES;
    await seedRide(transaction, { plan, ageMinutes, riders, random, now });
  }
}
