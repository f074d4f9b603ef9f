import { setTimeout } from 'node:timers/promises';
import { startApiProcess } from './support/apiProcess';
import { getButton, openScreen, restartApp, waitUntilStored } from './support/appControls';
import { createJoinedRide, postMessages, sendMessage } from './support/chats';
import { test as baseTest, expect } from './support/fixtures';
import { startLoopbackProxy } from './support/loopbackProxy';

const DEFAULT_POSTGRES_PORT = 5432;
// Covers the app's timeouts for an acknowledgement and for a handshake, and its backoff.
const RECOVERY = { timeout: 45_000 };

const test = baseTest.extend({
  apiProxy: async ({ backend }, use) => {
    const { hostname: host, port } = new URL(backend.apiUrl);
    const proxy = await startLoopbackProxy({ host, port });
    await use({ ...proxy, apiUrl: `http://${proxy.host}` });
    proxy.stop();
  },

  /** Sits between PostgreSQL and a second API process. */
  databaseProxy: async ({ backend }, use) => {
    const databaseUrl = new URL(backend.databaseUrl);
    const proxy = await startLoopbackProxy({
      host: databaseUrl.hostname,
      port: databaseUrl.port || DEFAULT_POSTGRES_PORT,
    });
    databaseUrl.host = proxy.host;
    const apiProcess = await startApiProcess(databaseUrl.href, { LOG_LEVEL: 'silent' });
    await use({ ...proxy, apiUrl: apiProcess.url });
    await apiProcess.stop();
    proxy.stop();
  },

  /** Mika has joined Kenji's ride. Only her phone connects through a proxy. */
  chat: async ({ backend, createRider, openApp }, use) => {
    const kenji = await createRider({ displayName: 'Kenji' });
    const mika = await createRider({ displayName: 'Mika' });
    const params = await createJoinedRide(kenji, [mika]);
    const postTexts = (...texts) => postMessages(backend, { ...params, rider: kenji, texts });

    async function openPhone({ apiUrl }, screen) {
      const page = await openApp(mika, {
        screen,
        params,
        beforeLoad: newPage =>
          newPage.route('**/configuration.json', route => route.fulfill({ json: { apiUrl } })),
      });
      await expect.poll(async () => (await mika.get('/v1/me')).pushToken).not.toBeNull();
      return page;
    }

    /** Sends "Hello", which proves that the socket is open. */
    async function openChat(proxy) {
      const page = await openPhone(proxy, 'RideChat');
      await sendMessage(page, 'Hello');
      await expect(page.getByText(/^Sent /)).toBeVisible();
      return page;
    }

    async function listServerTexts() {
      const { items } = await kenji.get(`/v1/rides/${params.rideId}/messages`);
      return items.map(message => message.text).reverse();
    }

    await use({ mika, params, openPhone, openChat, postTexts, listServerTexts });
  },
});

async function expectDelivery({ listServerTexts }, page, texts) {
  await expect(page.getByText(/^Sending…|^Sends when/)).toHaveCount(0, RECOVERY);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  expect(await listServerTexts()).toEqual(['Hello', ...texts]);
}

test.describe('chat', () => {
  test('a message sent as the signal drops is sent once after a restart', async ({
    chat,
    apiProxy,
  }) => {
    const page = await chat.openChat(apiProxy);
    apiProxy.dropTraffic();
    await sendMessage(page, 'Running late');
    await waitUntilStored(page, 'Running late');
    await restartApp(page);

    apiProxy.restoreTraffic();

    await expect.poll(chat.listServerTexts, RECOVERY).toContain('Running late');
    await openScreen(page, 'RideChat', chat.params);
    await expect(page.getByText('Running late')).toHaveCount(1);
    await expectDelivery(chat, page, ['Running late']);
  });

  test('two messages sent 10 s apart in a 17 s loss of signal arrive in order', async ({
    chat,
    apiProxy,
  }) => {
    const page = await chat.openChat(apiProxy);
    apiProxy.dropTraffic();
    await sendMessage(page, 'First');
    await setTimeout(10_000);
    await sendMessage(page, 'Second');
    await setTimeout(7000);

    apiProxy.restoreTraffic();

    await expectDelivery(chat, page, ['First', 'Second']);
  });

  test('a message whose acknowledgement is lost resolves by itself', async ({ chat, apiProxy }) => {
    const page = await chat.openChat(apiProxy);
    apiProxy.dropTraffic(['downstream']);
    const reconnection = page.waitForEvent('websocket', RECOVERY);
    await sendMessage(page, 'Running late');
    await reconnection;

    apiProxy.restoreTraffic();

    await expectDelivery(chat, page, ['Running late']);
  });

  test('a message sent as the database restarts for 3 s resolves by itself', async ({
    databaseProxy,
    chat,
  }) => {
    const page = await chat.openChat(databaseProxy);
    databaseProxy.dropTraffic();
    await sendMessage(page, 'Running late');
    databaseProxy.cutConnections();
    await setTimeout(3000);

    databaseProxy.restoreTraffic();

    await expectDelivery(chat, page, ['Running late']);
  });
});

test.describe('push', () => {
  for (const isEnabled of [true, false]) {
    test(`the badge counts messages across a 2 s cut, with chat notifications ${isEnabled ? 'on' : 'off'}`, async ({
      chat,
      apiProxy,
    }) => {
      await chat.mika.patch('/v1/me/notification-settings', { chat: isEnabled });
      const page = await chat.openPhone(apiProxy, 'RideDetail');
      await chat.postTexts('One', 'Two');
      await expect(getButton(page, 'Chat, 2 new')).toBeVisible();
      apiProxy.cutConnections();
      await chat.postTexts('Three', 'Four');
      await setTimeout(2000);

      apiProxy.restoreTraffic();

      await expect(getButton(page, 'Chat, 4 new')).toBeVisible(RECOVERY);
    });
  }

  test('a notification sent during a cut badges the inbox afterwards', async ({
    chat,
    apiProxy,
  }) => {
    const page = await chat.openPhone(apiProxy);
    apiProxy.cutConnections();
    await chat.postTexts('Meet at 7');

    apiProxy.restoreTraffic();

    await expect(getButton(page, 'Inbox, 1 new')).toBeVisible(RECOVERY);
  });
});
