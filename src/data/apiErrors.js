// Each predicate takes an ApiError of sendRequest.js.

// These statuses do not depend on the request body.
const TEMPORARY_REFUSAL_STATUSES = [401, 408, 429];

export function isUnanswered(error) {
  return error?.status === null;
}

/** A refused request changed nothing. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

/** Whether the server may have applied the write that failed with `error`. */
export function isUnconfirmed(error) {
  return isUnanswered(error) || (error?.code === 'UNEXPECTED_RESPONSE' && !isRefusal(error));
}

/** Whether a later attempt with the same request can succeed. */
export function isRetryable(error) {
  return !isRefusal(error) || TEMPORARY_REFUSAL_STATUSES.includes(error.status);
}

/** Whether the requested content is deleted or forbidden, which invalidates a cached copy. */
export function isUnavailable(error) {
  return error?.status === 403 || error?.status === 404;
}
