import { MAX_UPLOAD_BYTES, UPLOAD_SCHEMAS } from '../uploads/uploadSchemas.js';

const MAX_BODY_BYTES = 64 * 1024;
const READ_RATE_LIMIT = { name: 'read', maxCount: 6000, windowS: 60, isPerProcess: true };
const WRITE_RATE_LIMIT = { name: 'write', maxCount: 1200, windowS: 60 };

/**
 * Declares one API operation. The Express route and the entry in openapi.json are both made from it.
 *
 * `handle(context)` resolves to the response body. Its context holds the server's dependencies,
 * `user`, `sessionId`, `language`, `publicUrl`, `now`, and the parsed `params`, `query` and `body`.
 * An authenticated write gets `transaction` in place of `database`.
 *
 * @param {object} operation
 * @param {string} operation.operationId Names the app's generated endpoint.
 * @param {'get'|'post'|'put'|'patch'|'delete'} operation.method
 * @param {string} operation.path In OpenAPI's form, such as /v1/rides/{id}.
 * @param {string} operation.tag Also the app's cache tag.
 * @param {string} operation.summary
 * @param {'public'|'rider'|'curator'} [operation.access]
 * @param {import('zod').ZodObject} [operation.params]
 * @param {import('zod').ZodObject} [operation.query]
 * @param {import('zod').ZodType} [operation.body]
 * @param {import('zod').ZodType} [operation.response] Without one, the status is 204.
 * @param {number} [operation.status]
 * @param {boolean} [operation.isReadOnly] Marks a POST that stores nothing.
 * @param {boolean} [operation.isExclusive] No other write by the same rider runs concurrently.
 * @param {boolean} [operation.isBodySecret] Leaves the body out of the request's stored hash, from
 *   which a body with few possible values could be recovered.
 * @param {import('../services/createRateLimiter.js').RateLimit} [operation.rateLimit] For each
 *   rider, or for each IP address when the operation is public.
 * @param {(context: object) => unknown} operation.handle
 */
export function defineOperation(operation) {
  const { access = 'rider', isReadOnly = operation.method === 'get' } = operation;
  return {
    access,
    status: operation.response ? 200 : 204,
    maxBodyBytes: UPLOAD_SCHEMAS.includes(operation.body) ? MAX_UPLOAD_BYTES : MAX_BODY_BYTES,
    rateLimit: isReadOnly ? READ_RATE_LIMIT : WRITE_RATE_LIMIT,
    isIdempotentWrite: !isReadOnly && access !== 'public',
    ...operation,
  };
}
