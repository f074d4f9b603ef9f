import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { checkGeneratedRequests, operationsWithInput } from './checkGeneratedRequests.js';
import { createFuzzFixture } from './createFuzzFixture.js';

const TEST_TIMEOUT_MS = 300_000;

setUpTestServer();

it('no read fails on extreme or invalid input', { timeout: TEST_TIMEOUT_MS }, async () => {
  const fixture = await createFuzzFixture();

  for (const operation of operationsWithInput.filter(({ method }) => method === 'get')) {
    await checkGeneratedRequests({ operation, fixture }, async sendRequest => {
      expect((await sendRequest()).status, operation.operationId).toBeLessThan(500);
    });
  }
});
