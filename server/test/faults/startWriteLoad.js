import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { buildBattleBody } from '../factories/battles.js';

const MAX_ROUND_COUNT = 200;
const MAX_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 100;

/**
 * Makes each pair of `rivalPairs` log activities, and create and decline battles, until `stop`.
 * As the app does, it repeats a write with the same Idempotency-Key after no answer or a 503.
 */
export function startWriteLoad({ serverUrls, rivalPairs }) {
  const load = { activityIds: [], battleIds: [], unavailableCount: 0, stop: stopLoad };
  let isStopped = false;

  async function postUntilAcknowledged(rider, path, body) {
    const idempotencyKey = randomUUID();
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const response = await supertest(serverUrls[attemptIndex % serverUrls.length])
        .post(path)
        .auth(rider.token, { type: 'bearer' })
        .set('Idempotency-Key', idempotencyKey)
        .send(body)
        .catch(() => null);
      if (response?.ok) {
        return response.body;
      }
      if (response && response.status !== 503) {
        throw new Error(`POST ${path} answered ${response.status}: ${response.text}`);
      }
      load.unavailableCount += response ? 1 : 0;
      await setTimeout(attemptIndex === 0 ? 0 : RETRY_DELAY_MS);
    }
    throw new Error(`POST ${path} was not acknowledged in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  async function runRound({ creator, opponent }) {
    const activity = await postUntilAcknowledged(creator, '/v1/activities', {
      source: 'manual',
      startedAt: new Date(),
      distanceKm: 10,
      movingTimeS: 1800,
      elevationGainM: 0,
    });
    load.activityIds.push(activity.id);
    const battle = await postUntilAcknowledged(creator, '/v1/battles', buildBattleBody(opponent));
    await postUntilAcknowledged(opponent, `/v1/battles/${battle.id}/decline`);
    load.battleIds.push(battle.id);
  }

  async function runRounds(rivals) {
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT && !isStopped; roundIndex += 1) {
      await runRound(rivals);
    }
  }

  const completion = Promise.all(rivalPairs.map(runRounds));

  /** Resolves once every pair has finished its current round. */
  async function stopLoad() {
    isStopped = true;
    await completion;
  }

  return load;
}
