import moment from 'moment-timezone';
import { isEligibleRival } from '../../src/repositories/battleRepository.js';
import { findProfile } from '../../src/repositories/profileRepository.js';
import { acceptBattle, declineBattle } from '../../src/services/battles/answerBattle.js';
import { closeBattleIfDue } from '../../src/services/battles/closeBattle.js';
import { createBattle } from '../../src/services/battles/createBattle.js';
import { markNotificationsRead } from '../../src/services/notifications/inbox.js';

// The regular test login's battles, oldest first. `days` are the first and last, from today.
const BATTLES = [
  { metric: 'distance', days: [-21, -15], stake: 20, answerBattle: acceptBattle },
  { metric: 'time', days: [-17, -11], stake: 15, answerBattle: acceptBattle, isIncoming: true },
  { metric: 'elevation', days: [-12, -6], stake: 40, answerBattle: declineBattle },
  { metric: 'elevation', days: [-10, -4], stake: 25, answerBattle: acceptBattle },
  { metric: 'time', days: [-9, 4], stake: 20, answerBattle: acceptBattle, isIncoming: true },
  { metric: 'distance', days: [-8, 1], stake: 30, answerBattle: acceptBattle },
  { metric: 'distance', days: [1, 14], stake: 15, isRecordedOnly: true },
  { metric: 'elevation', days: [0, 6], stake: 25, isIncoming: true },
];

async function listFriendsWithPoints(transaction, { riders, userId }) {
  const friends = [];
  for (const rider of riders.filter(({ pointsBalance }) => pointsBalance > 0)) {
    if (await isEligibleRival(transaction, { userId, rivalId: rider.id })) {
      friends.push(rider);
    }
  }
  return friends;
}

async function seedBattle(transaction, { plan, userId, friendId, now }) {
  const { metric, days, answerBattle, isIncoming = false, isRecordedOnly = false } = plan;
  const creator = await findProfile(transaction, isIncoming ? friendId : userId);
  const opponent = await findProfile(transaction, isIncoming ? userId : friendId);
  // Balances come from the challenges that the riders have completed by today's date.
  const stake = Math.min(plan.stake, creator.pointsBalance, opponent.pointsBalance);
  if (stake === 0) {
    return;
  }

  const [firstDay, lastDay] = days.map(offset =>
    moment.tz(now, creator.timeZone).add(offset, 'days'),
  );
  const startAt = firstDay.startOf('day').toDate();
  const endAt = lastDay.endOf('day').toDate();
  const createdAt = moment(Math.min(startAt, now)).subtract(3, 'hours').toDate();
  const terms = { opponentId: opponent.id, metric, startAt, endAt, stake, isRecordedOnly };

  const battleId = await createBattle(transaction, { user: creator, terms, now: createdAt });
  await answerBattle?.(transaction, { battleId, userId: opponent.id, now: createdAt });
  if (endAt < now) {
    await closeBattleIfDue(transaction, { battleId, now: endAt });
  }
  if (answerBattle) {
    await markNotificationsRead(transaction, { userId, filter: { subjectId: battleId }, now });
  }
}

export async function seedBattles(transaction, { riders, now }) {
  const userId = riders.find(rider => rider.key === 'regular').id;
  const friends = await listFriendsWithPoints(transaction, { riders, userId });
  for (const [index, plan] of BATTLES.entries()) {
    const friendId = friends[index % friends.length].id;
    await seedBattle(transaction, { plan, userId, friendId, now });
  }
}
