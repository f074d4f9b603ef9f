import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const MIN_COMPRESSED_BODY_LENGTH = 32 * 1024;
const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_ERROR = { status: null, code: 'TIMEOUT', message: null };

/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status; null when no response arrived.
 * @property {string} code The server's code, TIMEOUT, NETWORK_UNREACHABLE or UNEXPECTED_RESPONSE.
 * @property {string | null} message The server's message in the rider's language, if it sent one.
 * @property {unknown} [details]
 * @property {string} [idempotencyKey] That of a failed write, unless it was refused.
 */

export function createHttpClient(apiUrl, requestCompression) {
  function compressLargeBody(bodyText, headers) {
    if (!bodyText || bodyText.length < MIN_COMPRESSED_BODY_LENGTH) {
      return bodyText;
    }
    headers.set('Content-Encoding', 'gzip');
    return requestCompression.prepareGzipBody(bodyText);
  }

  return axios.create({
    baseURL: apiUrl,
    responseType: 'json',
    // Serializes an array as `key=a&key=b`.
    paramsSerializer: { indexes: null },
    transformRequest: [...axios.defaults.transformRequest, compressLargeBody],
    transitional: { silentJSONParsing: false },
  });
}

/** @returns {ApiError} */
function convertToApiError({ response }) {
  if (response?.data?.code) {
    return { ...response.data, status: response.status };
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return { status: null, code: 'NETWORK_UNREACHABLE', message: null };
  }
  return { status: response.status, code: 'UNEXPECTED_RESPONSE', message: null };
}

/**
 * `timeout` runs from the last progress in either direction, so a slow transfer can outlast it.
 * @returns {Promise<{data: unknown} | {error: ApiError}>}
 */
export async function sendRequest(httpClient, { timeout = REQUEST_TIMEOUT_MS, ...requestConfig }) {
  const abortController = new AbortController();
  let isPending = true;
  let timeoutId;
  function restartTimeout() {
    clearTimeout(timeoutId);
    // axios can deliver a last progress event after the response.
    if (isPending) {
      timeoutId = setTimeout(() => abortController.abort(), timeout);
    }
  }

  restartTimeout();
  try {
    const response = await httpClient.request({
      ...requestConfig,
      signal: abortController.signal,
      onUploadProgress: restartTimeout,
      onDownloadProgress: restartTimeout,
    });
    return { data: response.data || null };
  } catch (error) {
    return { error: abortController.signal.aborted ? TIMEOUT_ERROR : convertToApiError(error) };
  } finally {
    isPending = false;
    clearTimeout(timeoutId);
  }
}
