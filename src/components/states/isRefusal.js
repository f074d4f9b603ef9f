const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 422];

/** Whether the server refused the request, so that repeating it would give the same error. */
export function isRefusal(error) {
  return REFUSAL_STATUSES.includes(error.status);
}
