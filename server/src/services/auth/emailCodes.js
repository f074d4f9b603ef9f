import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import moment from 'moment-timezone';
import { HttpError } from '../../HttpError.js';
import { translateText } from '../../i18n/translate.js';
import {
  deleteEmailCode,
  recordEmailCodeAttempt,
  upsertEmailCode,
} from '../../repositories/emailCodeRepository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_BURST_LIMIT = { name: 'emailCodeBurst', maxCount: 5, windowS: 15 * 60 };
const ADDRESS_DAILY_LIMIT = { name: 'emailCodeDaily', maxCount: 20, windowS: 24 * 60 * 60 };

// There are only a million codes, so a fast hash of one could be reversed at once.
function hashCode({ purpose, code }, salt) {
  return promisify(scrypt)(`${purpose}:${code}`, salt, 32);
}

/**
 * Never reads profiles, so its result cannot reveal whether the address has an account.
 * The code is valid only for its `purpose`, which is 'signIn' or 'deletion'.
 */
export async function sendEmailCode(
  { database, mailer, rateLimiter, logger },
  { email, purpose, language, now },
) {
  await rateLimiter.enforceLimit(ADDRESS_BURST_LIMIT, email);
  await rateLimiter.enforceLimit(ADDRESS_DAILY_LIMIT, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendMail({
      to: email,
      subject: translateText(language, `mail.${purpose}Code.subject`),
      text: translateText(language, `mail.${purpose}Code.text`, {
        code,
        minutes: CODE_LIFETIME_MINUTES,
      }),
    });
  } catch (error) {
    // An SMTP error's message may quote the recipient.
    logger.error({ code: error.code, responseCode: error.responseCode }, 'Code mail failed');
    throw new HttpError(503, 'MAIL_UNAVAILABLE');
  }

  // Stored last, so that a failure to send leaves the previous code valid.
  const salt = randomBytes(16);
  await upsertEmailCode(database, {
    email,
    salt,
    codeHash: await hashCode({ purpose, code }, salt),
    expiresAt: moment(now).add(CODE_LIFETIME_MINUTES, 'minutes').toDate(),
  });
}

/**
 * Resolves to the hash of a valid code, or to null. Call it outside any transaction, so that a
 * failed attempt is not rolled back.
 */
export async function verifyEmailCode(database, { email, purpose, code, now }) {
  const attempt = await recordEmailCodeAttempt(database, {
    email,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    now,
  });
  if (!attempt) {
    return null;
  }
  const codeHash = await hashCode({ purpose, code }, attempt.salt);
  return timingSafeEqual(codeHash, attempt.codeHash) ? codeHash : null;
}

/** Of concurrent calls with one code, only the one that deletes it succeeds. */
export async function consumeEmailCode(database, { email, purpose, code, now }) {
  const codeHash = await verifyEmailCode(database, { email, purpose, code, now });
  if (!codeHash || (await deleteEmailCode(database, { email, codeHash })) === 0) {
    throw new HttpError(401, 'INVALID_CODE', { field: 'code' });
  }
}
