import {
  battleDetailSchema,
  battlePageSchema,
  battlePreviewQuerySchema,
  battlePreviewSchema,
  battleQuerySchema,
  newBattleSchema,
} from '../schemas/battleSchemas.js';
import { idParamsSchema } from '../schemas/commonSchemas.js';
import { acceptBattle, cancelBattle, declineBattle } from '../services/battles/answerBattle.js';
import { createBattle } from '../services/battles/createBattle.js';
import { getBattle, listBattles, loadBattleDetail } from '../services/battles/readBattles.js';
import { previewBattle } from '../services/battles/winRanking.js';
import { defineOperation } from './defineOperation.js';

/** A write to a pending battle, which responds with the updated battle. */
function defineBattleAnswer({ action, summary, answerBattle }) {
  return defineOperation({
    operationId: `${action}Battle`,
    method: 'post',
    path: `/v1/battles/{id}/${action}`,
    tag: 'Battles',
    summary,
    params: idParamsSchema,
    response: battleDetailSchema,
    async handle({ transaction, user, params: { id: battleId }, now }) {
      await answerBattle(transaction, { battleId, userId: user.id, now });
      return loadBattleDetail(transaction, { battleId, user, now });
    },
  });
}

export const battleOperations = [
  defineOperation({
    operationId: 'listBattles',
    method: 'get',
    path: '/v1/battles',
    tag: 'Battles',
    summary: "List the rider's battles",
    query: battleQuerySchema,
    response: battlePageSchema,
    handle: ({ database, user, query, now }) => listBattles(database, { user, query, now }),
  }),
  defineOperation({
    operationId: 'previewBattle',
    method: 'get',
    path: '/v1/battle-preview',
    tag: 'Battles',
    summary: 'Read whether winning a planned battle would count for the leaderboard',
    query: battlePreviewQuerySchema,
    response: battlePreviewSchema,
    handle: ({ database, user, query }) => previewBattle(database, { user, query }),
  }),
  defineOperation({
    operationId: 'createBattle',
    method: 'post',
    path: '/v1/battles',
    tag: 'Battles',
    summary: "Invite a friend to a battle, and hold the creator's stake",
    body: newBattleSchema,
    response: battleDetailSchema,
    status: 201,
    rateLimit: { name: 'createBattle', maxCount: 300, windowS: 3600 },
    async handle({ transaction, user, body, now }) {
      const battleId = await createBattle(transaction, { user, terms: body, now });
      return loadBattleDetail(transaction, { battleId, user, now });
    },
  }),
  defineOperation({
    operationId: 'getBattle',
    method: 'get',
    path: '/v1/battles/{id}',
    tag: 'Battles',
    summary: "Read a battle, with both sides' progress by day",
    params: idParamsSchema,
    response: battleDetailSchema,
    handle: ({ database, user, params, now }) =>
      getBattle(database, { battleId: params.id, user, now }),
  }),
  defineBattleAnswer({
    action: 'accept',
    summary: "Accept an invitation, and hold the invitee's stake",
    answerBattle: acceptBattle,
  }),
  defineBattleAnswer({
    action: 'decline',
    summary: "Decline an invitation, and release the creator's stake",
    answerBattle: declineBattle,
  }),
  defineBattleAnswer({
    action: 'cancel',
    summary: "Cancel a pending battle, and release the creator's stake",
    answerBattle: cancelBattle,
  }),
];
