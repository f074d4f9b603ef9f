import { idempotencyHeadersSchema } from '../schemas/commonSchemas.js';
import { parseInput } from '../schemas/parseInput.js';
import { runIdempotentWrite } from '../services/idempotency.js';
import { createBodyReader } from './createBodyReader.js';
import { getRequestLanguage } from './getRequestLanguage.js';

function runWrite(operation, request, { database, ...context }) {
  const headers = parseInput(idempotencyHeadersSchema, request.headers);
  const { user, params, query, now } = context;
  const body = operation.isBodySecret ? undefined : context.body;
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
  const readBody = createBodyReader(operation, dependencies);
  return async function handleOperation(request, response) {
    const context = {
      params: parseInput(operation.params, request.params),
      query: parseInput(operation.query, request.query),
      body: await readBody(request),
      user: request.user,
      sessionId: request.sessionId,
      language: getRequestLanguage(request),
      publicUrl: dependencies.configuration.publicUrl,
      now: new Date(),
      ...dependencies,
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
