import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../test/apiServer';
import { createTestStore } from '../../test/createTestStore';
import { buildProfile } from '../../test/factories/profiles';
import { endSession, selectProfile, selectToken, startSession } from './sessionSlice';

const RIDE = { id: 'ride-1' };

function listIdempotencyKeys(operationId) {
  return apiServer.listRequests(operationId).map(request => request.headers['idempotency-key']);
}

describe('requests', () => {
  it('sends the stored token', async () => {
    const { callApi } = await createTestStore();

    await callApi('getRide', RIDE);

    expect(apiServer.listRequests('getRide')[0].headers.authorization).toBe('Bearer test-token');
  });

  it("sends the rider's language", async () => {
    const { callApi } = await createTestStore({ profile: { language: 'ja' } });

    await callApi('getRide', RIDE);

    expect(apiServer.listRequests('getRide')[0].headers['accept-language']).toBe('ja');
  });

  it('sends no Authorization header while signed out', async () => {
    const { callApi } = await createTestStore({ profile: null });

    await callApi('createEmailCode', { body: { email: 'aiko@example.com' } });

    expect(apiServer.listRequests('createEmailCode')[0].headers).not.toHaveProperty(
      'authorization',
    );
  });

  it('encodes a path parameter, so that a link cannot select another operation', async () => {
    const { callApi } = await createTestStore();

    await callApi('getRide', { id: '../me' });

    expect(apiServer.listRequests('getRide')[0].params).toEqual({ id: '..%2Fme' });
  });
});

describe('errors', () => {
  afterEach(() => jest.useRealTimers());

  it("passes on a refusal's status, code, message and details", async () => {
    const refusal = {
      status: 422,
      code: 'VALIDATION_FAILED',
      message: 'Check the title.',
      details: [{ path: 'title', message: 'Too short' }],
    };
    apiServer.refuse('createRide', refusal);
    const { callApi } = await createTestStore();

    const { error } = await callApi('createRide', { body: {} });

    expect(error).toEqual(refusal);
  });

  it('reports a closed connection as NETWORK_UNREACHABLE', async () => {
    apiServer.disconnect('getRide');
    const { callApi } = await createTestStore();

    const { error } = await callApi('getRide', RIDE);

    expect(error).toEqual({ status: null, code: 'NETWORK_UNREACHABLE', message: null });
  });

  it.each([
    [502, 'NETWORK_UNREACHABLE'],
    [200, 'UNEXPECTED_RESPONSE'],
  ])("reports a proxy's HTML page with status %i as %s", async (status, expectedCode) => {
    apiServer.setHandler('getRide', (_request, response) =>
      response.writeHead(status).end('<html>'),
    );
    const { callApi } = await createTestStore();

    const { error } = await callApi('getRide', RIDE);

    expect(error.code).toBe(expectedCode);
  });

  it('reports TIMEOUT after 15 s, and no earlier', async () => {
    apiServer.stall('getRide');
    const { callApi } = await createTestStore();
    const onErrorCode = jest.fn();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const completion = callApi('getRide', RIDE).then(({ error }) => onErrorCode(error.code));
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onErrorCode).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await completion;

    expect(onErrorCode).toHaveBeenCalledWith('TIMEOUT');
  });
});

describe('sessions', () => {
  it('removes the stored token on a 401', async () => {
    apiServer.refuse('getRide', { status: 401, message: 'Please sign in again.' });
    const { adapters, callApi } = await createTestStore();

    await callApi('getRide', RIDE);

    expect(await adapters.secureStorage.getToken()).toBeNull();
  });

  it("ends the session with the server's message on a 401", async () => {
    apiServer.refuse('getRide', { status: 401, message: 'Please sign in again.' });
    const { callApi, store } = await createTestStore();

    await callApi('getRide', RIDE);

    expect(store.getState().session).toMatchObject({
      token: null,
      profile: null,
      signOutMessage: 'Please sign in again.',
    });
  });

  it("ignores a late 401 that answers the previous account's request", async () => {
    let pendingResponse;
    apiServer.setHandler('getRide', (_request, response) => {
      pendingResponse = response;
    });
    const { callApi, store } = await createTestStore();
    callApi('getRide', RIDE);
    await waitFor(() => expect(pendingResponse).toBeDefined());
    await store.dispatch(endSession());
    await store.dispatch(startSession({ token: 'next-token', profile: buildProfile() }));

    await new Promise(resolve => pendingResponse.writeHead(401).end(resolve));
    await callApi('getHealth');

    expect(selectToken(store.getState())).toBe('next-token');
  });

  it('takes the profile from the response to updateProfile', async () => {
    const { callApi, store } = await createTestStore();

    await callApi('updateProfile', { body: { units: 'imperial' } });

    expect(selectProfile(store.getState()).units).toBe('imperial');
  });
});

describe('Idempotency-Key', () => {
  it.each([
    ['is reused after a lost response', () => apiServer.disconnect('joinRide'), 1],
    ['is reused after a server error', () => apiServer.refuse('joinRide', { status: 500 }), 1],
    ['is new after a refusal', () => apiServer.refuse('joinRide', { status: 409 }), 2],
    ['is new after a success', () => {}, 2],
  ])('%s', async (_title, seedServer, expectedKeyCount) => {
    seedServer();
    const { callApi } = await createTestStore();

    await callApi('joinRide', RIDE);
    await callApi('joinRide', RIDE);

    const keys = listIdempotencyKeys('joinRide');
    expect(keys).toEqual([expect.any(String), expect.any(String)]);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  });

  it('is new when the body changes after a lost response', async () => {
    apiServer.disconnect('updateProfile');
    const { callApi } = await createTestStore();

    await callApi('updateProfile', { body: { displayName: 'Aiko' } });
    await callApi('updateProfile', { body: { displayName: 'Aiko T' } });

    expect(new Set(listIdempotencyKeys('updateProfile')).size).toBe(2);
  });

  it('is new for a Join that follows a lost Join and a confirmed Leave', async () => {
    apiServer.disconnect('joinRide');
    const { callApi } = await createTestStore();

    await callApi('joinRide', RIDE);
    await callApi('leaveRide', RIDE);
    await callApi('joinRide', RIDE);

    expect(new Set(listIdempotencyKeys('joinRide')).size).toBe(2);
  });

  it('is new for a Join that follows a lost Join and a lost Leave', async () => {
    apiServer.disconnect('joinRide');
    apiServer.disconnect('leaveRide');
    const { callApi } = await createTestStore();

    await callApi('joinRide', RIDE);
    await callApi('leaveRide', RIDE);
    await callApi('joinRide', RIDE);

    expect(new Set(listIdempotencyKeys('joinRide')).size).toBe(2);
  });

  it('can be supplied by the caller', async () => {
    const { callApi } = await createTestStore();

    await callApi('joinRide', { ...RIDE, idempotencyKey: 'queue-entry-1' });

    expect(listIdempotencyKeys('joinRide')).toEqual(['queue-entry-1']);
  });
});
