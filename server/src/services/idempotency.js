import { hashText } from '../domain/hashText.js';
import { subtractDays } from '../domain/units.js';
import { HttpError } from '../HttpError.js';
import {
  deleteIdempotencyKeysBefore,
  deleteIdempotencyKeysOfRider,
  eraseResponsesMentioning,
  findIdempotencyRecord,
  insertIdempotencyKey,
  updateIdempotencyResponse,
} from '../repositories/idempotencyRepository.js';
import { lockOpenAccount } from './lockOpenAccount.js';

const KEY_RETENTION_DAYS = 90;

async function readStoredResponse(transaction, { userId, key, requestHash }) {
  const record = await findIdempotencyRecord(transaction, { userId, key });
  if (!record.requestHash.equals(requestHash)) {
    throw new HttpError(422, 'IDEMPOTENCY_KEY_REUSED');
  }
  if (record.isResponseErased) {
    throw new HttpError(409, 'ALREADY_APPLIED');
  }
  return record.responseBody;
}

/**
 * Runs `write(transaction)` once for a rider's `key`; a repeat resolves to the first result.
 * The key is stored in the write's own transaction, so a refused or failed write leaves no key.
 * `request` is any JSON value that identifies the request.
 */
export function runIdempotentWrite(database, { userId, key, request, isExclusive, now }, write) {
  const requestHash = hashText(JSON.stringify(request));
  return database.runTransaction(async transaction => {
    await lockOpenAccount(transaction, { userId, isExclusive });
    const isNewKey = await insertIdempotencyKey(transaction, { userId, key, requestHash, now });
    if (!isNewKey) {
      return readStoredResponse(transaction, { userId, key, requestHash });
    }
    const responseBody = await write(transaction);
    await updateIdempotencyResponse(transaction, { userId, key, responseBody });
    return responseBody;
  });
}

/**
 * Deletes a closing account's keys, and erases other riders' responses that contain its id. Their
 * keys stay, so that a replay cannot repeat the write. A write's response that holds a rider's name
 * must therefore hold that rider's id too.
 */
export async function eraseRiderResponses(transaction, userId) {
  await deleteIdempotencyKeysOfRider(transaction, userId);
  await eraseResponsesMentioning(transaction, userId);
}

export function deleteExpiredIdempotencyKeys(database, now) {
  return deleteIdempotencyKeysBefore(database, subtractDays(now, KEY_RETENTION_DAYS));
}
