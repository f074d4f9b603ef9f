import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildBattleBody } from '../factories/battles.js';
import { getTimeFromNow } from '../support/clock.js';
import { runDueJobs, runScheduledJob } from '../support/testServer.js';

// Drawing among the latest records makes concurrent commands collide on the same one.
const RECENT_RECORD_COUNT = 4;
const REFUSAL_STATUSES = [404, 409];

/**
 * Commands that each draw their arguments with `drawInteger(min, maxExclusive)`, call the server,
 * and record in `model` what it accepted. Each takes the index of the current round.
 */
export function createRandomCommands({ riders, model, drawInteger }) {
  const acceptedWrites = [];

  const drawElement = elements => elements[drawInteger(0, elements.length)];
  const drawRecent = records => drawElement(records.slice(-RECENT_RECORD_COUNT));

  /** Resolves to null for a refusal. A deadlock would answer 500, and fail the test. */
  async function sendWrite(rider, method, path, body) {
    const options = { body, idempotencyKey: randomUUID() };
    const sendRequest = () => rider.sendRequest(method, path, options);
    const response = await sendRequest();
    if (!response.ok) {
      expect(REFUSAL_STATUSES).toContain(response.status);
      return null;
    }
    acceptedWrites.push({ sendRequest, responseBody: response.body });
    return response.body;
  }

  async function logActivity(roundIndex) {
    const rider = drawElement(riders);
    // Distances grow, so that each round can complete another sprint.
    const distanceKm = 10 * drawInteger(1, roundIndex + 2);
    const body = {
      source: 'manual',
      startedAt: new Date(),
      distanceKm,
      movingTimeS: 120 * distanceKm,
      elevationGainM: 0,
    };
    const { id } = await sendWrite(rider, 'post', '/v1/activities', body);
    model.activities.push({ ...body, id, rider });
  }

  async function deleteActivity() {
    const activity = drawRecent(model.activities);
    if (activity && (await sendWrite(activity.rider, 'delete', `/v1/activities/${activity.id}`))) {
      activity.deletedAt = new Date();
    }
  }

  async function stakePoints() {
    const creator = drawElement(riders);
    const opponent = drawElement(riders.filter(rider => rider !== creator));
    const body = buildBattleBody(opponent, {
      stake: drawInteger(1, 40),
      endAt: getTimeFromNow({ hours: 12 * drawInteger(1, 9) }),
    });
    const battle = await sendWrite(creator, 'post', '/v1/battles', body);
    if (battle) {
      model.battles.push({ ...body, id: battle.id, creator, opponent, answers: [] });
    }
  }

  async function answerBattle() {
    const battle = drawRecent(model.battles);
    const answer = drawElement(['accept', 'accept', 'accept', 'decline', 'cancel']);
    const rider = answer === 'cancel' ? battle?.creator : battle?.opponent;
    if (battle && (await sendWrite(rider, 'post', `/v1/battles/${battle.id}/${answer}`))) {
      battle.answers.push(answer);
      expect(battle.answers).toHaveLength(1);
    }
  }

  async function replayWrite() {
    const write = drawElement(acceptedWrites);
    if (write) {
      expect((await write.sendRequest()).body).toEqual(write.responseBody);
    }
  }

  async function readBattles() {
    expect((await drawElement(riders).get('/v1/battles')).status).toBe(200);
  }

  function runJobs() {
    return Promise.all([runDueJobs(), runScheduledJob('mergeLeaderboardCounts')]);
  }

  const frequentCommands = [logActivity, stakePoints, answerBattle];
  return [
    ...frequentCommands,
    ...frequentCommands,
    deleteActivity,
    replayWrite,
    readBattles,
    runJobs,
  ];
}
