import { backfillChallenge } from '../services/challenges/challengeBackfill.js';

export const challengeJobs = [
  {
    name: 'backfillChallenge',
    run: ({ database, payload, now }) => backfillChallenge(database, { ...payload, now }),
  },
];
