import { backfillChallenge } from '../services/challenges/challengeBackfill.js';
import { repeatChallenges } from '../services/challenges/challengeCopies.js';

export const challengeJobs = [
  {
    name: 'backfillChallenge',
    run: ({ database, payload, now }) => backfillChallenge(database, { ...payload, now }),
  },
  {
    name: 'repeatChallenges',
    schedule: '*/5 * * * *',
    run: ({ database, now }) =>
      database.runTransaction(transaction => repeatChallenges(transaction, now)),
  },
];
