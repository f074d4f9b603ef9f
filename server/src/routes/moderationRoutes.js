import { idParamsSchema, timestampPageQuerySchema } from '../schemas/commonSchemas.js';
import {
  newReportSchema,
  reportDecisionSchema,
  reportPageSchema,
  reportQuerySchema,
  reportReceiptSchema,
  suspensionPageSchema,
} from '../schemas/moderationSchemas.js';
import { createReport, listReports, resolveReport } from '../services/moderation/reports.js';
import { liftSuspension, listSuspensions } from '../services/moderation/suspensions.js';
import { defineOperation } from './defineOperation.js';

export const moderationOperations = [
  defineOperation({
    operationId: 'createReport',
    method: 'post',
    path: '/v1/reports',
    tag: 'Moderation',
    summary: 'Report a rider, or something that they posted, to the curators',
    body: newReportSchema,
    response: reportReceiptSchema,
    status: 201,
    rateLimit: { name: 'createReport', maxCount: 30, windowS: 3600 },
    handle: ({ transaction, user, body, now }) =>
      createReport(transaction, { userId: user.id, report: body, now }),
  }),
  defineOperation({
    operationId: 'listReports',
    method: 'get',
    path: '/v1/admin/reports',
    tag: 'Moderation',
    summary: 'List open reports oldest first, or resolved ones latest first',
    access: 'curator',
    query: reportQuerySchema,
    response: reportPageSchema,
    handle: ({ database, user, query }) => listReports(database, { ...query, curatorId: user.id }),
  }),
  defineOperation({
    operationId: 'resolveReport',
    method: 'post',
    path: '/v1/admin/reports/{id}/resolve',
    tag: 'Moderation',
    summary:
      'Dismiss a report, remove its content, or suspend its author, which removes any content but a name',
    access: 'curator',
    params: idParamsSchema,
    body: reportDecisionSchema,
    handle: ({ transaction, user, params, body, now }) =>
      resolveReport(transaction, { ...body, reportId: params.id, curatorId: user.id, now }),
  }),
  defineOperation({
    operationId: 'listSuspensions',
    method: 'get',
    path: '/v1/admin/suspended-riders',
    tag: 'Moderation',
    summary: 'List suspended accounts, latest first',
    access: 'curator',
    query: timestampPageQuerySchema,
    response: suspensionPageSchema,
    handle: ({ database, query }) => listSuspensions(database, query),
  }),
  defineOperation({
    operationId: 'liftSuspension',
    method: 'delete',
    path: '/v1/admin/suspended-riders/{id}',
    tag: 'Moderation',
    summary: 'Let a suspended rider sign in again',
    access: 'curator',
    params: idParamsSchema,
    handle: ({ transaction, params, now }) =>
      liftSuspension(transaction, { userId: params.id, now }),
  }),
];
