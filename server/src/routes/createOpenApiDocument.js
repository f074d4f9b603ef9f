import { createDocument } from 'zod-openapi';
import { errorSchema, idempotencyHeadersSchema } from '../schemas/commonSchemas.js';

function describeJson(schema) {
  return { content: { 'application/json': { schema } } };
}

function describeOperation(operation) {
  const { operationId, tag, summary, access, params, query, body, response, rateLimit } = operation;
  return {
    operationId,
    tags: [tag],
    summary,
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    'x-access': access,
    'x-rate-limit': { maxCount: rateLimit.maxCount, windowS: rateLimit.windowS },
    'x-max-body-bytes': body && operation.maxBodyBytes,
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(operation.isIdempotentWrite && { header: idempotencyHeadersSchema }),
    },
    requestBody: body && { required: true, ...describeJson(body) },
    responses: {
      [operation.status]: { description: 'Success', ...(response && describeJson(response)) },
      default: { description: 'Refusal or failure', ...describeJson(errorSchema) },
    },
  };
}

/** Drops what zod adds to every uuid, date and integer, which only repeats `format` and `type`. */
function removeRedundantKeywords({ jsonSchema }) {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) {
    delete jsonSchema.minimum;
  }
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.maximum;
  }
}

export function createOpenApiDocument(operations) {
  const paths = {};
  for (const operation of operations) {
    paths[operation.path] ??= {};
    paths[operation.path][operation.method] = describeOperation(operation);
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Ashinami API', version: '1.2.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    { override: removeRedundantKeywords },
  );
}
