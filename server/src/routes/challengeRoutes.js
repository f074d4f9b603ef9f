import {
  adminChallengeListSchema,
  adminChallengeSchema,
  badgePageQuerySchema,
  badgePageSchema,
  challengeChangesSchema,
  challengeDetailSchema,
  challengeListQuerySchema,
  challengeListSchema,
  challengeMonthSchema,
  copiedChallengesSchema,
  newChallengeSchema,
} from '../schemas/challengeSchemas.js';
import { idParamsSchema } from '../schemas/commonSchemas.js';
import { copyPreviousMonth } from '../services/challenges/challengeCopies.js';
import {
  createChallenge,
  deleteChallenge,
  editChallenge,
  getAdminChallenge,
  listAdminChallenges,
} from '../services/challenges/challengeCuration.js';
import { getChallenge, listBadges, listChallenges } from '../services/challenges/readChallenges.js';
import { defineOperation } from './defineOperation.js';

export const challengeOperations = [
  defineOperation({
    operationId: 'listChallenges',
    method: 'get',
    path: '/v1/challenges',
    tag: 'Challenges',
    summary: "List this month's challenges with progress. Route challenges are for JP only",
    query: challengeListQuerySchema,
    response: challengeListSchema,
    handle: ({ database, user, language, query, now }) =>
      listChallenges(database, { user, language, period: query.period, now }),
  }),
  defineOperation({
    operationId: 'getChallenge',
    method: 'get',
    path: '/v1/challenges/{id}',
    tag: 'Challenges',
    summary: 'Read a challenge and the activities that count toward it',
    params: idParamsSchema,
    response: challengeDetailSchema,
    handle: ({ database, user, language, params, now }) =>
      getChallenge(database, { challengeId: params.id, user, language, now }),
  }),
  defineOperation({
    operationId: 'listBadges',
    method: 'get',
    path: '/v1/me/badges',
    tag: 'Challenges',
    summary: 'List the challenges that the rider has completed, latest month first',
    query: badgePageQuerySchema,
    response: badgePageSchema,
    handle: ({ database, user, language, query }) =>
      listBadges(database, { userId: user.id, language, query }),
  }),
  defineOperation({
    operationId: 'listAdminChallenges',
    method: 'get',
    path: '/v1/admin/challenges',
    tag: 'Challenges',
    summary: 'List the challenges of any month',
    access: 'curator',
    query: challengeMonthSchema,
    response: adminChallengeListSchema,
    handle: ({ database, query }) => listAdminChallenges(database, query.month),
  }),
  defineOperation({
    operationId: 'createChallenge',
    method: 'post',
    path: '/v1/admin/challenges',
    tag: 'Challenges',
    summary: 'Create a challenge. Activities that are already saved count toward it',
    access: 'curator',
    status: 201,
    body: newChallengeSchema,
    response: adminChallengeSchema,
    handle: ({ transaction, body, now }) => createChallenge(transaction, { input: body, now }),
  }),
  defineOperation({
    operationId: 'copyChallenges',
    method: 'post',
    path: '/v1/admin/challenges/copy',
    tag: 'Challenges',
    summary: 'Copy into a month the challenges of the month before it',
    access: 'curator',
    body: challengeMonthSchema,
    response: copiedChallengesSchema,
    handle: ({ transaction, body, now }) => copyPreviousMonth(transaction, { ...body, now }),
  }),
  defineOperation({
    operationId: 'getAdminChallenge',
    method: 'get',
    path: '/v1/admin/challenges/{id}',
    tag: 'Challenges',
    summary: 'Read a challenge in both languages',
    access: 'curator',
    params: idParamsSchema,
    response: adminChallengeSchema,
    handle: ({ database, params }) => getAdminChallenge(database, params.id),
  }),
  defineOperation({
    operationId: 'updateChallenge',
    method: 'patch',
    path: '/v1/admin/challenges/{id}',
    tag: 'Challenges',
    summary:
      'Edit a challenge. After its first award, only the titles and repeatsMonthly can change',
    access: 'curator',
    params: idParamsSchema,
    body: challengeChangesSchema,
    response: adminChallengeSchema,
    handle: ({ transaction, params, body, now }) =>
      editChallenge(transaction, { challengeId: params.id, changes: body, now }),
  }),
  defineOperation({
    operationId: 'deleteChallenge',
    method: 'delete',
    path: '/v1/admin/challenges/{id}',
    tag: 'Challenges',
    summary: 'Delete a challenge and stop its repetition. Badges and points that it awarded stay',
    access: 'curator',
    params: idParamsSchema,
    handle: ({ transaction, params, now }) =>
      deleteChallenge(transaction, { challengeId: params.id, now }),
  }),
];
