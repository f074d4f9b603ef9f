import { createChallenge as saveChallenge } from '../../src/services/challenges/challengeCuration.js';
import { testServer } from '../support/testServer.js';
import { createCuratedRoute } from './routes.js';

/** The body of a 200 km rally in January 2027, worth 50 points. */
export function buildChallengeBody(fields = {}) {
  return {
    title: 'New Year 200',
    kind: 'rally',
    month: '2027-01',
    metric: 'distance',
    target: 200,
    basePoints: 50,
    ...fields,
  };
}

export function createChallenge(fields) {
  return testServer.database.runTransaction(transaction =>
    saveChallenge(transaction, { input: buildChallengeBody(fields), now: new Date() }),
  );
}

/** A challenge on a new curated route of difficulty 2, which runs 10 km north from Tokyo. */
export async function createRouteChallenge() {
  const route = await createCuratedRoute({ distanceKm: 10 });
  return createChallenge({ kind: 'route', routeId: route.id });
}

export async function getProgress(rider, challenge) {
  const response = await rider.get(`/v1/challenges/${challenge.id}`);
  return response.body.progress;
}
