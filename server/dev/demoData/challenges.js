import { randomUUID } from 'node:crypto';
import { range } from 'd3-array';
import moment from 'moment-timezone';
import sql from 'sql-template-tag';
import { computeChallengeValue } from '../../src/domain/challengeRules.js';
import { listRiderChallenges } from '../../src/repositories/challengeProgressRepository.js';
import { newActivitySchema } from '../../src/schemas/activitySchemas.js';
import { routeSourceSchema } from '../../src/schemas/routeSchemas.js';
import { createActivity } from '../../src/services/activities/createActivity.js';
import { refreshFitnessProfiles } from '../../src/services/activities/refreshFitnessProfiles.js';
import { addChallenge } from '../../src/services/challenges/addChallenge.js';
import {
  listEligibleActivities,
  measureProgress,
  saveProgress,
} from '../../src/services/challenges/evaluateChallenges.js';
import { readStarterChallenges } from '../../src/services/challenges/starterChallenges.js';
import { createCuratedRoute } from '../../src/services/routes/routeCuration.js';
import { discardQueuedJobs } from '../discardQueuedJobs.js';
import { CHALLENGE_ROUTES } from './demoChallenges.js';
import { buildDemoRecording } from './demoRecordings.js';
import { getDemoRoute } from './demoRoutes.js';
import { findExactCuratedRoute } from './routes.js';

const PAST_MONTH_COUNT = 2;
const ROUTE_BASE_POINTS = 40;
const ATTEMPTED_ROUTE_KEY = 'minoh';
const ATTEMPTED_ROUTE_FRACTION = 0.68;

async function createRoutes(transaction, { curator, now }) {
  const firstRoute = await findExactCuratedRoute(transaction);
  const routes = [firstRoute];
  for (const { en, ja, ...content } of CHALLENGE_ROUTES) {
    const emptyTexts = { description: '', trainAccess: '' };
    const texts = {
      en: { ...firstRoute.texts.en, ...emptyTexts, ...en },
      ja: { ...firstRoute.texts.ja, ...emptyTexts, ...ja },
    };
    const line = routeSourceSchema.parse({ coordinates: getDemoRoute(content.slug).coordinates });
    const body = { ...content, texts, line, areas: ['Osaka'], isPublished: true };
    routes.push(await createCuratedRoute({ transaction }, { user: curator, body, now }));
  }
  return routes;
}

/** Even on the 1st, the rider then has a completed sprint and a partly covered route. */
async function addRouteAttempt(transaction, { rider, now }) {
  const { coordinates } = getDemoRoute(ATTEMPTED_ROUTE_KEY);
  const pointCount = Math.round(coordinates.length * ATTEMPTED_ROUTE_FRACTION);
  const monthStart = moment.tz(now, rider.timeZone).startOf('month');
  // The rider's other activities are in the morning, so this one overlaps none.
  const startedAt = moment.min(monthStart.hour(14), moment(now)).toDate();
  const upload = buildDemoRecording({
    route: { coordinates: coordinates.slice(0, pointCount) },
    startedAt,
    flatSpeedKmh: rider.flatSpeedKmh,
  });
  await createActivity(transaction, {
    user: rider,
    input: newActivitySchema.parse(upload),
    now: startedAt,
  });
  // createActivity computed the fitness profile as of `startedAt`.
  await refreshFitnessProfiles(transaction, { userIds: [rider.id], now });
}

/** Evaluates a month, dating each award at the arrival of the activity that earned it. */
async function replayMonth(transaction, { userId, month, now }) {
  const activities = await listEligibleActivities(transaction, { userId, month });
  for (const challenge of await listRiderChallenges(transaction, { userId, month })) {
    const result = await measureProgress(transaction, { userId, challenge, activities });
    const completingActivity = result.contributions.find(
      (_contribution, index, contributions) =>
        computeChallengeValue(challenge, contributions.slice(0, index + 1)) >= challenge.target,
    );
    if (completingActivity) {
      const completedAt = new Date(Math.min(completingActivity.createdAt, now));
      await saveProgress(transaction, { userId, challenges: [result], now: completedAt });
    }
  }
}

export async function seedChallenges(transaction, { riders, now }) {
  const findRider = key => riders.find(rider => rider.key === key);
  const curator = findRider('curator');
  await addRouteAttempt(transaction, { rider: findRider('regular'), now });
  const routes = await createRoutes(transaction, { curator, now });
  const routeChallenges = routes.map(({ id, texts }) => ({
    originId: randomUUID(),
    kind: 'route',
    routeId: id,
    basePoints: ROUTE_BASE_POINTS,
    title: texts.en.name,
    titleJa: texts.ja.name,
  }));
  const challenges = [...(await readStarterChallenges()), ...routeChallenges];

  for (const monthOffset of range(-PAST_MONTH_COUNT, 1)) {
    const month = moment.tz(now, curator.timeZone).add(monthOffset, 'months').format('YYYY-MM');
    for (const challenge of challenges) {
      await addChallenge(transaction, { input: { ...challenge, month }, now });
    }
    for (const rider of riders) {
      await replayMonth(transaction, { userId: rider.id, month, now });
    }
  }

  await transaction.executeStatement(
    sql`UPDATE notifications SET read_at = created_at WHERE category = 'challenges'`,
  );
  // The replay has paid every award, which leaves the queued backfills nothing to do.
  await discardQueuedJobs(transaction, 'backfillChallenge');
}
