import { mergeLeaderboardCounts } from '../repositories/leaderboardTotalsRepository.js';
import { remindBattleRiders } from '../services/battles/battleReminder.js';
import { closeBattleIfDue } from '../services/battles/closeBattle.js';

export const pointsJobs = [
  {
    name: 'closeBattleIfDue',
    run: ({ database, payload: { battleId }, now }) =>
      closeBattleIfDue(database, { battleId, now }),
  },
  {
    name: 'remindBattleRiders',
    run: ({ database, payload: { battleId }, now }) =>
      remindBattleRiders(database, { battleId, now }),
  },
  {
    name: 'mergeLeaderboardCounts',
    schedule: '* * * * *',
    run: ({ database }) => database.runTransaction(mergeLeaderboardCounts),
  },
];
