import { mergeLeaderboardCounts } from '../repositories/leaderboardTotalsRepository.js';
import { remindBattleRiders } from '../services/battles/battleReminder.js';
import { closeBattleIfDue } from '../services/battles/closeBattle.js';

export const pointsJobs = [
  {
    name: 'closeBattleIfDue',
    run: ({ database, payload: { battleId }, now }) =>
      database.runTransaction(transaction => closeBattleIfDue(transaction, { battleId, now })),
  },
  {
    name: 'remindBattleRiders',
    run: ({ database, payload: { battleId }, now }) =>
      database.runTransaction(transaction => remindBattleRiders(transaction, { battleId, now })),
  },
  {
    name: 'mergeLeaderboardCounts',
    schedule: '* * * * *',
    run: ({ database }) => database.runTransaction(mergeLeaderboardCounts),
  },
];
