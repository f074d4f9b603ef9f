import { onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../dev/startServerProcess.js';
import { testServer } from '../support/testServer.js';

export function getTestDatabaseUrl() {
  return testServer.dependencies.configuration.databaseUrl;
}

/** Starts the production entry point until the test ends. The test then shares its real clock. */
export async function startTestProcess(databaseUrl = getTestDatabaseUrl()) {
  vi.useRealTimers();
  const serverProcess = await startServerProcess(databaseUrl);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 55_000, interval: 20 });
}
