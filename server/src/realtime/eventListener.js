import pg from 'pg';
import { EVENT_CHANNEL } from '../database/eventChannel.js';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;
const DATABASE_TIMEOUT_MS = 10_000;

const LISTENER_APPLICATION_NAME = 'ashinami-event-listener';

/**
 * Holds one connection that receives what `publishEvents` sends, and replaces it when it is lost.
 * Events published in between never arrive, so `onInterruption` must make clients refetch.
 */
export async function startEventListener({ databaseUrl, logger, onEvent, onInterruption }) {
  let currentClient = null;
  let isListening = false;
  let reconnectTimer;

  function handleFailure(client, error) {
    if (client !== currentClient) {
      return;
    }
    logger.warn({ err: error }, 'LISTEN connection lost');
    currentClient = null;
    isListening = false;
    client.end();
    onInterruption();
    reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
  }

  async function openConnection() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    currentClient = client;
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    client.on('error', error => handleFailure(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      isListening = client === currentClient;
    } catch (error) {
      handleFailure(client, error);
    }
  }

  // After a network fault, an idle connection reports no error until a query is sent.
  function probeConnection() {
    const client = currentClient;
    client?.query('SELECT 1').catch(error => handleFailure(client, error));
  }

  await openConnection();
  const probeTimer = setInterval(probeConnection, PROBE_INTERVAL_MS);

  async function stopListening() {
    const client = currentClient;
    currentClient = null;
    isListening = false;
    clearTimeout(reconnectTimer);
    clearInterval(probeTimer);
    await client?.end();
  }

  return { isListening: () => isListening, stop: stopListening };
}
