/** A refusal. `code` also selects the translated message, under the key `errors.<code>`. */
export class HttpError extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {object} [options]
   * @param {object} [options.values] Interpolated into the message.
   * @param {string} [options.field] The request field at fault.
   * @param {{path: string, message: string}[]} [options.details] Several fields at fault.
   * @param {string} [options.conflictingId] The stored record that the request conflicts with.
   */
  constructor(status, code, { values, field, details, conflictingId } = {}) {
    super(code);
    Object.assign(this, { status, code, values, field, details, conflictingId });
  }
}

/** Returns `record`, or throws a 404 with `code` when there is none. */
export function requireRecord(record, code = 'NOT_FOUND') {
  if (!record) {
    throw new HttpError(404, code);
  }
  return record;
}
