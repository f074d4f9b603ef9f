import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status; null when no response arrived.
 * @property {string} code The server's code, TIMEOUT, NETWORK_UNREACHABLE or UNEXPECTED_RESPONSE.
 * @property {string | null} message The server's message in the rider's language, if it sent one.
 * @property {unknown} [details]
 */

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Serializes an array as `key=a&key=b`.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
}

/** @returns {ApiError} */
function convertToApiError({ code, response }, elapsedMs) {
  if (response?.data?.code) {
    return { ...response.data, status: response.status };
  }
  // Android's XMLHttpRequest reports its timeout as a network error.
  if (code === axios.AxiosError.ETIMEDOUT || (!response && elapsedMs >= REQUEST_TIMEOUT_MS)) {
    return { status: null, code: 'TIMEOUT', message: null };
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return { status: null, code: 'NETWORK_UNREACHABLE', message: null };
  }
  return { status: response.status, code: 'UNEXPECTED_RESPONSE', message: null };
}

/** @returns {Promise<{data: unknown} | {error: ApiError}>} */
export async function sendRequest(httpClient, requestConfig) {
  const startedAtMs = Date.now();
  try {
    const response = await httpClient.request(requestConfig);
    return { data: response.data || null };
  } catch (error) {
    return { error: convertToApiError(error, Date.now() - startedAtMs) };
  }
}

export function isUnanswered(error) {
  return error?.status === null;
}

/** A refused request changed nothing, and sending it again would give the same answer. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}
