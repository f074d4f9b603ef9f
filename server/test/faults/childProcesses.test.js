import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildRoad, importMap, parsePoints } from '../factories/osmExtracts.js';
import { createRider } from '../factories/riders.js';
import { buildNorthboundCoordinates } from '../factories/routes.js';
import { startRawRequest } from '../support/startRawRequest.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer(() => ({ logger: createLogger('silent') }));

function waitForChildProcess() {
  return new Promise(resolve => {
    const handleMessage = message => resolve(message.process);
    subscribe('child_process', handleMessage);
    onTestFinished(() => unsubscribe('child_process', handleMessage));
  });
}

it('routing resumes after its process is killed', async () => {
  await importMap({ ways: [buildRoad('0,0 500,0 1000,0')] });
  const rider = await createRider();
  const [child] = await Promise.all([
    waitForChildProcess(),
    rider.post('/v1/route-previews', { waypoints: parsePoints('0,0 500,0') }),
  ]);
  child.kill('SIGKILL');
  await once(child, 'error');

  const response = await rider.post('/v1/route-previews', { waypoints: parsePoints('0,0 1000,0') });

  expect(response.body.legs[0].followsRoads).toBe(true);
});

it('an upload whose track process is killed can be sent again with the same key', async () => {
  const rider = await createRider();
  const body = gzipSync(
    JSON.stringify({ name: 'River', coordinates: buildNorthboundCoordinates() }),
  );
  const options = { headers: { 'Content-Encoding': 'gzip' }, idempotencyKey: 'first' };
  const [failure] = await Promise.all([
    rider.post('/v1/routes', body, options),
    waitForChildProcess().then(child => child.kill('SIGKILL')),
  ]);

  const retry = await rider.post('/v1/routes', body, options);

  expect([failure.status, retry.status]).toEqual([500, 201]);
});

it('a stalled upload answers 408 when its track process is terminated', async () => {
  const request = startRawRequest(await createRider(), { method: 'POST', path: '/v1/routes' });
  onTestFinished(() => request.destroy());
  request.write('{"name":');
  const child = await waitForChildProcess();

  child.kill('SIGTERM');

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(408);
});
