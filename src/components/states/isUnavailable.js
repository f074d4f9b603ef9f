/** Whether the requested content is deleted or forbidden, which invalidates a cached copy. */
export function isUnavailable(error) {
  return error?.status === 403 || error?.status === 404;
}
