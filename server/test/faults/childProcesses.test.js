import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildRoad, importMap, parsePoints } from '../factories/osmExtracts.js';
import { createRider } from '../factories/riders.js';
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
