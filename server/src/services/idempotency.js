import moment from 'moment-timezone';
import { hashText } from '../domain/hashText.js';
import { HttpError } from '../HttpError.js';
import {
  deleteIdempotencyKeysBefore,
  findIdempotencyRecord,
  insertIdempotencyKey,
  updateIdempotencyResponse,
} from '../repositories/idempotencyRepository.js';

const KEY_RETENTION_DAYS = 90;

async function readStoredResponse(transaction, { userId, key, requestHash }) {
  const record = await findIdempotencyRecord(transaction, { userId, key });
  if (!record.requestHash.equals(requestHash)) {
    throw new HttpError(422, 'IDEMPOTENCY_KEY_REUSED');
  }
  return record.responseBody;
}

/**
 * Runs `write(transaction)` once for a rider's `key`; a repeat resolves to the first result.
 * The key is stored in the write's own transaction, so a refused or failed write leaves no key.
 * `request` is any JSON value that identifies the request.
 */
export function runIdempotentWrite(database, { userId, key, request, now }, write) {
  const requestHash = hashText(JSON.stringify(request));
  return database.runTransaction(async transaction => {
    const isNewKey = await insertIdempotencyKey(transaction, { userId, key, requestHash, now });
    if (!isNewKey) {
      return readStoredResponse(transaction, { userId, key, requestHash });
    }
    const responseBody = await write(transaction);
    await updateIdempotencyResponse(transaction, { userId, key, responseBody });
    return responseBody;
  });
}

export function deleteExpiredIdempotencyKeys(database, now) {
  const cutoff = moment.utc(now).subtract(KEY_RETENTION_DAYS, 'days').toDate();
  return deleteIdempotencyKeysBefore(database, cutoff);
}
