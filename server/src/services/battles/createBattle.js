import moment from 'moment-timezone';
import { listRiderIds } from '../../domain/battleRules.js';
import { MS_PER_DAY } from '../../domain/units.js';
import { HttpError } from '../../HttpError.js';
import { insertBattle, isEligibleRival } from '../../repositories/battleRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';
import { holdStake } from '../ledger.js';
import { assertWithinQuota, QUOTAS } from '../quotas.js';
import { notifyBattleRider } from './battleNotifications.js';
import { refreshBattleProgress } from './battleProgress.js';
import { scheduleClosing } from './closeBattle.js';

const ANSWER_TIMEOUT_HOURS = 72;
const MAX_DAYS_UNTIL_END = 366;

/** Holds the creator's stake and invites the opponent. Resolves to the battle's id. */
export async function createBattle(transaction, { user, terms, now }) {
  assertValidPeriod({ ...terms, timeZone: user.timeZone, now });
  await lockProfiles(transaction, [user.id, terms.opponentId]);
  if (!(await isEligibleRival(transaction, { userId: user.id, rivalId: terms.opponentId }))) {
    throw new HttpError(403, 'OPPONENT_NOT_FRIEND', { field: 'opponentId' });
  }
  await assertWithinQuota(transaction, QUOTAS.battles, { userId: user.id });

  const answerDeadline = moment.utc(now).add(ANSWER_TIMEOUT_HOURS, 'hours');
  const battle = await insertBattle(transaction, {
    ...terms,
    creatorId: user.id,
    timeZone: user.timeZone,
    createdAt: now,
    expiresAt: new Date(Math.min(answerDeadline, terms.endAt)),
  });
  await holdStake(transaction, { userId: user.id, battle, now });
  for (const userId of listRiderIds(battle)) {
    await refreshBattleProgress(transaction, { battles: [battle], userId });
  }
  await scheduleClosing(transaction, battle);
  await notifyBattleRider(transaction, {
    battle,
    userId: battle.opponentId,
    event: 'invitation',
    now,
  });
  return battle.id;
}

function assertValidPeriod({ startAt, endAt, timeZone, now }) {
  if (moment.tz(now, timeZone).startOf('day').isAfter(startAt)) {
    throw new HttpError(422, 'BATTLE_START_TOO_EARLY', { field: 'startAt' });
  }
  if (endAt <= startAt || endAt <= now) {
    throw new HttpError(422, 'BATTLE_END_TOO_EARLY', { field: 'endAt' });
  }
  if (endAt - now > MAX_DAYS_UNTIL_END * MS_PER_DAY) {
    throw new HttpError(422, 'BATTLE_END_TOO_LATE', {
      values: { maxDays: MAX_DAYS_UNTIL_END },
      field: 'endAt',
    });
  }
}
