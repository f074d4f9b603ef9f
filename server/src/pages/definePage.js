const PAGE_RATE_LIMIT = { name: 'page', maxCount: 600, windowS: 60, isPerProcess: true };

/**
 * Declares a public web page.
 *
 * The context of `handle` holds the server's dependencies, `request`, `response` and `now`.
 * A form's fields are in `request.body`. An HttpError is rendered as an error page.
 *
 * @param {object} page
 * @param {'get'|'post'} [page.method]
 * @param {string} page.path In Express's form, such as /rides/:id.
 * @param {import('../services/createRateLimiter.js').RateLimit} [page.rateLimit] For each IP address.
 * @param {(context: object) => unknown} page.handle Responds, usually with `sendPage`.
 */
export function definePage(page) {
  return { method: 'get', access: 'public', rateLimit: PAGE_RATE_LIMIT, ...page };
}
