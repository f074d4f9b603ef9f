import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';
import { expect, it } from 'vitest';
import { createReconnectingClient } from '../chat/createReconnectingClient.js';
import { createRivals } from '../factories/battles.js';
import { createChat } from '../factories/chats.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { getTestDatabaseUrl, startTestProcess, waitUntil } from './serverProcesses.js';
import { startDatabaseProxy } from './startDatabaseProxy.js';
import { startWriteLoad } from './startWriteLoad.js';

const PAIR_COUNT = 8;
const ROUNDS_BETWEEN_FAULTS = 3 * PAIR_COUNT;
const INITIAL_POINTS = 50;
const TEST_TIMEOUT_MS = 180_000;

setUpTestServer();

/** Runs DATABASE_RESTART_COMMAND when it is set, and otherwise interrupts the proxy. */
async function restartDatabase({ proxy, load }) {
  if (process.env.DATABASE_RESTART_COMMAND) {
    await promisify(exec)(process.env.DATABASE_RESTART_COMMAND);
    return;
  }
  proxy.stop();
  await waitUntil(() => load.unavailableCount >= 2 * PAIR_COUNT);
  await proxy.start();
}

function waitForMoreRounds(load) {
  const expectedRoundCount = load.battleIds.length + ROUNDS_BETWEEN_FAULTS;
  return waitUntil(() => load.battleIds.length >= expectedRoundCount);
}

async function expectStoredOnce(tableName, acknowledgedIds) {
  const rows = await testServer.database.queryRows(sql`SELECT id FROM ${raw(tableName)}`);
  expect(rows.map(row => row.id).sort()).toEqual(acknowledgedIds.toSorted());
}

/** Every battle was declined, so each rider must be back at the initial balance. */
async function expectBalancedLedger() {
  const accounts = await testServer.database.queryRows(sql`
    SELECT points_balance, sum(delta) AS ledger_sum
    FROM profiles
    JOIN points_ledger ON user_id = profiles.id
    GROUP BY profiles.id
  `);
  const expectedAccount = { pointsBalance: INITIAL_POINTS, ledgerSum: INITIAL_POINTS };
  expect(accounts).toEqual(Array(2 * PAIR_COUNT).fill(expectedAccount));
}

async function expectInvitationMailed({ smtpListener }, invitee) {
  await createRide({ inviteeIds: [invitee.id] });
  const invitation = await waitUntil(() => smtpListener.receivedMail[0]);
  expect(invitation.to.text).toBe(invitee.email);
}

it(
  'recovers from a killed process and a database restart with every acknowledged write stored once',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const proxy = await startDatabaseProxy(getTestDatabaseUrl());
    const servers = await Promise.all(range(2).map(() => startTestProcess(proxy.databaseUrl)));
    const serverUrls = servers.map(server => server.url);
    const points = { creatorPoints: INITIAL_POINTS, opponentPoints: INITIAL_POINTS };
    const rivalPairs = await Promise.all(range(PAIR_COUNT).map(() => createRivals(points)));
    const { ride, participant } = await createChat();
    const chat = createReconnectingClient({
      serverUrls,
      token: participant.token,
      rideId: ride.id,
    });
    const load = startWriteLoad({ serverUrls, rivalPairs });

    await waitForMoreRounds(load);
    chat.sendText('At the kill');
    await servers[0].stop('SIGKILL');
    await waitForMoreRounds(load);
    chat.sendText('At the restart');
    await restartDatabase({ proxy, load });
    chat.sendText('Afterwards');
    await waitForMoreRounds(load);
    await load.stop();
    await waitUntil(() => chat.messages.length >= 3);

    await expectStoredOnce('activities', load.activityIds);
    await expectStoredOnce('battles', load.battleIds);
    await expectBalancedLedger();
    await expectInvitationMailed(servers[1], participant);
    expect(chat.messages.map(message => message.text)).toEqual([
      'At the kill',
      'At the restart',
      'Afterwards',
    ]);
  },
);
