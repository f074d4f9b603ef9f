/** Whether the requested content is gone or hidden from this rider, so a cached copy is void. */
export function isUnavailable(error) {
  return error?.status === 403 || error?.status === 404;
}
