import { gunzipSync, gzipSync } from 'node:zlib';
import { createHttpClient, sendRequest } from './sendRequest';

describe.each(['onUploadProgress', 'onDownloadProgress'])('after %s at 10 s', callbackName => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** A client that reports progress once, and answers `delayMs` later unless it was aborted. */
  function createSlowClient(delayMs) {
    return {
      async request(config) {
        jest.advanceTimersByTime(10_000);
        config[callbackName]();
        jest.advanceTimersByTime(delayMs);
        config.signal.throwIfAborted();
        return { data: 'saved' };
      },
    };
  }

  it('accepts a response 14.999 s later', async () => {
    expect(await sendRequest(createSlowClient(14_999), {})).toEqual({ data: 'saved' });
  });

  it('reports TIMEOUT 15 s later', async () => {
    const { error } = await sendRequest(createSlowClient(15_000), {});

    expect(error.code).toBe('TIMEOUT');
  });
});

describe('a request body', () => {
  /** Resolves to the request as axios hands it to the network. */
  async function captureRequest(body) {
    const httpClient = createHttpClient('http://localhost', { prepareGzipBody: gzipSync });
    const adapter = jest.fn(async () => ({ status: 204 }));
    await sendRequest(httpClient, { method: 'POST', data: body, adapter });
    return adapter.mock.calls[0][0];
  }

  it('is sent as gzip when it is large', async () => {
    const body = { timeDeltasMs: Array(36_000).fill(1000) };

    const { data, headers } = await captureRequest(body);

    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(JSON.parse(gunzipSync(data))).toEqual(body);
  });

  it('is sent as text when it is small', async () => {
    const { data, headers } = await captureRequest({ units: 'metric' });

    expect(headers.has('Content-Encoding')).toBe(false);
    expect(data).toBe('{"units":"metric"}');
  });
});
