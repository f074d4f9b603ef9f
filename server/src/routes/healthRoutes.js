import { z } from 'zod';
import { HttpError } from '../HttpError.js';
import { defineOperation } from './defineOperation.js';

async function checkHealth({ database }) {
  try {
    await database.checkConnection();
  } catch {
    throw new HttpError(503, 'SERVICE_UNAVAILABLE');
  }
  return { status: 'ok' };
}

export const healthOperations = [
  defineOperation({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    tag: 'Health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: checkHealth,
  }),
];
