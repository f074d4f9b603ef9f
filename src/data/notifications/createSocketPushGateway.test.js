import { waitFor } from '@testing-library/react-native';
import { apiServer } from '../../../test/apiServer';
import { buildNotification } from '../../../test/factories/messaging';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { socketServer } from '../../../test/socketServer';
import { createSocketPushGateway } from './createSocketPushGateway';

let gateway;

beforeEach(async () => {
  const { storage, secureStorage } = createFakeAdapters();
  await secureStorage.setToken('session');
  gateway = createSocketPushGateway({ apiUrl: apiServer.getUrl(), storage, secureStorage });
});

afterEach(() => gateway.unregister());

function waitForClientCount(expected) {
  return waitFor(() => expect(socketServer.countClients()).toBe(expected));
}

it('connects with the session token and the token that register returns', async () => {
  const pushToken = await gateway.register();
  await waitForClientCount(1);

  expect(socketServer.upgradeRequests).toEqual([
    { url: '/v1/push', protocols: ['ashinami.v1', 'bearer.session', `push.${pushToken}`] },
  ]);
});

it('keeps one push token for the device', async () => {
  const firstToken = await gateway.register();

  expect(await gateway.register()).toBe(firstToken);
});

it('reports the connection, then each notification', async () => {
  const listener = jest.fn();
  const frame = { type: 'notification', ...buildNotification() };
  gateway.onMessage(listener);
  await gateway.register();
  await waitForClientCount(1);

  socketServer.broadcastFrame(frame);

  await waitFor(() => expect(listener.mock.calls.flat()).toEqual([{ type: 'connected' }, frame]));
});

it('reports a connection that follows an interruption', async () => {
  const listener = jest.fn();
  gateway.onMessage(listener);
  await gateway.register();
  await waitForClientCount(1);

  socketServer.disconnectClients();

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith({ type: 'reconnected' }));
});

it('disconnects on unregister', async () => {
  await gateway.register();
  await waitForClientCount(1);

  gateway.unregister();

  await waitForClientCount(0);
});

it('opens no socket when unregister is called before register has finished', async () => {
  const socketConstructor = jest.spyOn(global, 'WebSocket');
  const registration = gateway.register();

  gateway.unregister();
  await registration;

  expect(socketConstructor).not.toHaveBeenCalled();
  socketConstructor.mockRestore();
});
