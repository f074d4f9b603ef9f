import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillPath, getCollectionPath } from '../support/documentedOperations.js';
import { setUpTestServer } from '../support/testServer.js';
import { checkGeneratedRequests, operationsWithInput, SEED } from './checkGeneratedRequests.js';
import { createFuzzFixture } from './createFuzzFixture.js';
import { forgedCursor } from './requestArbitraries.js';

const CURSOR_COUNT = 40;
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

it('no list fails on a forged cursor that it accepts', { timeout: TEST_TIMEOUT_MS }, async () => {
  const { client, idsByCollection } = await createFuzzFixture();
  const cursors = fc.sample(forgedCursor, { seed: SEED, numRuns: CURSOR_COUNT, unbiased: true });

  for (const { path } of operationsWithInput.filter(
    ({ querySchema }) => querySchema.properties.cursor,
  )) {
    const url = fillPath(path, () => idsByCollection[getCollectionPath(path)][0]);
    const responses = await Promise.all(cursors.map(cursor => client.get(url, { cursor })));
    expect(new Set(responses.map(({ status }) => status)), path).toEqual(new Set([200, 422]));
  }
});
