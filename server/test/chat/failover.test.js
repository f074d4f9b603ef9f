import { range } from 'es-toolkit';
import sql from 'sql-template-tag';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../dev/startServerProcess.js';
import { createRide, createRiders } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { createReconnectingClient } from './createReconnectingClient.js';

const CLIENT_COUNT = 50;
const WRITER_COUNT = 8;
const MESSAGES_PER_WRITER = 30;
const MESSAGE_COUNT = WRITER_COUNT * MESSAGES_PER_WRITER;

setUpTestServer();

const waitUntil = condition => vi.waitUntil(condition, { timeout: 50_000, interval: 10 });
const listTexts = messages => messages.map(message => message.text);
const listWriterTexts = writerIndex =>
  range(MESSAGES_PER_WRITER).map(index => `${writerIndex}:${index}`);

async function connectClients(serverUrls) {
  const riders = await createRiders(CLIENT_COUNT);
  const [organiser, ...participants] = riders;
  const ride = await createRide({ organiser, participants, capacity: CLIENT_COUNT });
  const clients = riders.map(({ token }, index) =>
    createReconnectingClient({
      serverUrls: index % 2 === 0 ? serverUrls : serverUrls.toReversed(),
      token,
      rideId: ride.id,
    }),
  );
  await waitUntil(() => clients.every(client => client.connectionCount === 1));
  return clients;
}

/** Every writer sends all of its messages, and `injectFault` runs once a sixth have arrived. */
async function writeDuringFault(clients, injectFault) {
  for (const writerIndex of range(WRITER_COUNT)) {
    listWriterTexts(writerIndex).forEach(text => clients[writerIndex].sendText(text));
  }
  await waitUntil(() => clients[0].messages.length >= MESSAGE_COUNT / 6);
  await injectFault();
  await waitUntil(() => clients.every(client => client.messages.length >= MESSAGE_COUNT));
}

async function expectEveryMessageOnceInOrder(clients) {
  const storedTexts = listTexts(
    await testServer.database.queryRows(sql`SELECT text FROM chat_messages ORDER BY sent_at`),
  );
  for (const writerIndex of range(WRITER_COUNT)) {
    expect(storedTexts.filter(text => text.startsWith(`${writerIndex}:`))).toEqual(
      listWriterTexts(writerIndex),
    );
  }
  for (const client of clients) {
    expect(listTexts(client.messages)).toEqual(storedTexts);
  }
}

const countReconnected = clients => clients.filter(client => client.connectionCount > 1).length;

it('gives 50 clients every message once, in order, when one of two processes is killed', async () => {
  // A spawned process reads the real clock.
  vi.useRealTimers();
  const { databaseUrl } = testServer.dependencies.configuration;
  const servers = await Promise.all(range(2).map(() => startServerProcess(databaseUrl)));
  onTestFinished(() => Promise.all(servers.map(server => server.stop())));
  const clients = await connectClients(servers.map(server => server.url));

  await writeDuringFault(clients, () => servers[0].stop('SIGKILL'));

  await expectEveryMessageOnceInOrder(clients);
  expect(countReconnected(clients)).toBe(CLIENT_COUNT / 2);
}, 180_000);

it('gives 50 clients every message once, in order, when the LISTEN connection is lost', async () => {
  const clients = await connectClients([testServer.url]);

  await writeDuringFault(clients, () =>
    testServer.database.executeStatement(sql`
      SELECT pg_terminate_backend(pid)
      FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'ashinami-event-listener'
    `),
  );

  await expectEveryMessageOnceInOrder(clients);
  expect(countReconnected(clients)).toBe(CLIENT_COUNT);
}, 180_000);
