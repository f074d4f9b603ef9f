import sql from 'sql-template-tag';

/** Stores the address's code, replacing any earlier one. */
export function upsertEmailCode(database, { email, salt, codeHash, expiresAt }) {
  return database.executeStatement(sql`
    INSERT INTO email_codes (email, salt, code_hash, expires_at)
    VALUES (${email}, ${salt}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET salt = excluded.salt,
        code_hash = excluded.code_hash,
        expires_at = excluded.expires_at,
        attempt_count = 0
  `);
}

/** Counts one attempt. Resolves to null when the code is missing, expired or out of attempts. */
export function recordEmailCodeAttempt(database, { email, maxAttemptCount, now }) {
  return database.queryRow(sql`
    UPDATE email_codes
    SET attempt_count = attempt_count + 1
    WHERE email = ${email}
      AND expires_at > ${now}
      AND attempt_count < ${maxAttemptCount}
    RETURNING salt, code_hash
  `);
}

export function deleteEmailCode(database, { email, codeHash }) {
  return database.executeStatement(sql`
    DELETE FROM email_codes
    WHERE email = ${email} AND code_hash = ${codeHash}
  `);
}

export function deleteExpiredEmailCodes(database, now) {
  return database.executeStatement(sql`DELETE FROM email_codes WHERE expires_at <= ${now}`);
}

export function deleteEmailCodeOfAddress(transaction, email) {
  return transaction.executeStatement(sql`DELETE FROM email_codes WHERE email = ${email}`);
}
