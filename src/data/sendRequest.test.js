import { sendRequest } from './sendRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [14_999, 'NETWORK_UNREACHABLE'],
  [15_000, 'TIMEOUT'],
])('reports a network error after %i ms as %s', async (elapsedMs, expectedCode) => {
  const httpClient = {
    request() {
      jest.advanceTimersByTime(elapsedMs);
      return Promise.reject({ code: 'ERR_NETWORK' });
    },
  };

  const { error } = await sendRequest(httpClient, { url: '/v1/me' });

  expect(error.code).toBe(expectedCode);
});
