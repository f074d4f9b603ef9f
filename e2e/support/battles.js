import { randomUUID } from 'node:crypto';
import { moment } from '../../src/i18n/moment';
import { importDatabaseTools } from './databases';
import { addMatchingActivity, MS_PER_DAY } from './rides';

const BATTLE_DURATION_MS = 7 * MS_PER_DAY;

/** Pays through the ledger itself, because a real challenge would also pay other tests' riders. */
async function awardPoints(backend, rider, points) {
  const { withDatabase } = await importDatabaseTools();
  const { awardChallengePoints } = await import('../../server/src/services/ledger.js');
  const { month } = await rider.get('/v1/leaderboard', { period: 'month' });
  const award = { userId: rider.id, challengeId: randomUUID(), points, month, now: new Date() };
  await withDatabase(new URL(backend.databaseUrl).pathname.slice(1), database =>
    database.runTransaction(transaction => awardChallengePoints(transaction, award)),
  );
}

/** Two new friends: Aki with 50 points, and the opponent. */
export async function createRivals(
  { createRider, backend },
  { opponentName = 'Mika', opponentPoints = 50 } = {},
) {
  const creator = await createRider({ displayName: 'Aki' });
  const opponent = await createRider({ displayName: opponentName });
  const friendship = await creator.post('/v1/friendships', { addresseeId: opponent.id });
  await opponent.post(`/v1/friendships/${friendship.id}/accept`);
  await awardPoints(backend, creator, 50);
  await awardPoints(backend, opponent, opponentPoints);
  return { creator, opponent };
}

/** Invites the opponent to a distance battle for 30 points. Resolves to the battle's id. */
export async function createBattle({ creator, opponent }, terms) {
  const battle = await creator.post('/v1/battles', {
    opponentId: opponent.id,
    metric: 'distance',
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + BATTLE_DURATION_MS).toISOString(),
    stake: 30,
    ...terms,
  });
  return battle.id;
}

/** An accepted battle whose period began at midnight in Tokyo. */
export async function startBattle(rivals, terms) {
  const startAt = moment.tz('Asia/Tokyo').startOf('day').toISOString();
  const battleId = await createBattle(rivals, { startAt, ...terms });
  await rivals.opponent.post(`/v1/battles/${battleId}/accept`);
  return battleId;
}

export function logDistance(rider, distanceKm) {
  return addMatchingActivity(rider, { startedAt: new Date().toISOString(), distanceKm });
}

/** Moves the battle's end to now, since the server runs on the real clock. */
export function endBattle(backend, battleId) {
  return backend.queryRows('UPDATE battles SET end_at = $2, expires_at = $2 WHERE id = $1', [
    battleId,
    new Date(),
  ]);
}
