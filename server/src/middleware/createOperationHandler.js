import { HttpError } from '../HttpError.js';
import { idempotencyHeadersSchema } from '../schemas/commonSchemas.js';
import { runIdempotentWrite } from '../services/idempotency.js';
import { getRequestLanguage } from './getRequestLanguage.js';

const MAX_DETAIL_COUNT = 20;

function parseInput(schema, input) {
  if (!schema) {
    return undefined;
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const details = result.error.issues
      .slice(0, MAX_DETAIL_COUNT)
      .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
    throw new HttpError(422, 'VALIDATION_FAILED', { details });
  }
  return result.data;
}

function runWrite(operation, request, { database, ...context }) {
  const headers = parseInput(idempotencyHeadersSchema, request.headers);
  const { user, params, query, body, now } = context;
  return runIdempotentWrite(
    database,
    {
      userId: user.id,
      key: headers['idempotency-key'],
      request: { operationId: operation.operationId, params, query, body },
      isExclusive: operation.isExclusive,
      now,
    },
    transaction => operation.handle({ ...context, transaction }),
  );
}

/** Validates the request, calls `operation.handle`, and sends its result. */
export function createOperationHandler(operation, dependencies) {
  return async function handleOperation(request, response) {
    const context = {
      ...dependencies,
      user: request.user,
      sessionId: request.sessionId,
      language: getRequestLanguage(request),
      now: new Date(),
      params: parseInput(operation.params, request.params),
      query: parseInput(operation.query, request.query),
      body: parseInput(operation.body, request.body ?? {}),
    };

    const result = operation.isIdempotentWrite
      ? await runWrite(operation, request, context)
      : await operation.handle(context);

    if (operation.response) {
      response.status(operation.status).json(result);
    } else {
      response.status(operation.status).end();
    }
  };
}
