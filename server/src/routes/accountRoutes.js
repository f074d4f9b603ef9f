import { accountExportPartSchema, accountExportQuerySchema } from '../schemas/accountSchemas.js';
import { deleteAccount } from '../services/account/deleteAccount.js';
import { exportAccountData } from '../services/account/exportAccountData.js';
import { defineOperation } from './defineOperation.js';

const EXPORT_PART_RATE_LIMIT = { name: 'accountExportPart', maxCount: 1000, windowS: 60 * 60 };

export const accountOperations = [
  defineOperation({
    operationId: 'exportAccountData',
    method: 'get',
    path: '/v1/me/export',
    tag: 'Profile',
    summary: "Download the rider's data as consecutive parts of one JSON file",
    rateLimit: EXPORT_PART_RATE_LIMIT,
    query: accountExportQuerySchema,
    response: accountExportPartSchema,
    handle: ({ database, user, query, now }) =>
      exportAccountData(database, { user, cursor: query.cursor, now }),
  }),
  defineOperation({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/v1/me',
    tag: 'Profile',
    summary: "Delete the rider's account and personal data",
    isExclusive: true,
    handle: ({ transaction, user, now }) => deleteAccount(transaction, { user, now }),
  }),
];
