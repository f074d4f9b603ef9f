const DEADLOCK_SQLSTATE = '40P01';
// The classes "connection exception", "insufficient resources" and "operator intervention".
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)...$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives its own errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded)/;

export function isDeadlockError(error) {
  return error.code === DEADLOCK_SQLSTATE;
}

/** Whether `error` says that PostgreSQL is down, unreachable or overloaded. */
export function isDatabaseUnavailableError({ code, message }) {
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}
