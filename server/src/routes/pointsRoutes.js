import {
  leaderboardQuerySchema,
  leaderboardSchema,
  pointsHistoryQuerySchema,
  pointsHistorySchema,
} from '../schemas/pointsSchemas.js';
import { getLeaderboard } from '../services/points/getLeaderboard.js';
import { getPointsHistory } from '../services/points/getPointsHistory.js';
import { defineOperation } from './defineOperation.js';

export const pointsOperations = [
  defineOperation({
    operationId: 'getLeaderboard',
    method: 'get',
    path: '/v1/leaderboard',
    tag: 'Points',
    summary: "Rank riders by earned points, with the rider's own row",
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handle: ({ database, user, query, now }) => getLeaderboard(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'getPointsHistory',
    method: 'get',
    path: '/v1/me/points',
    tag: 'Points',
    summary: "List every change of the rider's balance, newest first",
    query: pointsHistoryQuerySchema,
    response: pointsHistorySchema,
    handle: ({ database, user, query, language, now }) =>
      getPointsHistory(database, { user, query, language, now }),
  }),
];
