import { deleteExpiredEmailCodes } from '../repositories/emailCodeRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { deleteExpiredIdempotencyKeys } from '../services/idempotency.js';

async function deleteExpiredRecords({ database, now }) {
  await deleteExpiredEmailCodes(database, now);
  await deleteExpiredSessions(database, now);
  await deleteExpiredIdempotencyKeys(database, now);
}

export const accountJobs = [
  { name: 'deleteExpiredRecords', schedule: '40 18 * * *', run: deleteExpiredRecords },
];
