import { describe, expect, it } from 'vitest';
import { documentedOperations } from '../support/documentedOperations.js';
import { hashTables } from '../support/hashTables.js';
import { listJobErrors } from '../support/listJobErrors.js';
import { runDueJobs, setUpTestServer } from '../support/testServer.js';
import { checkGeneratedRequests, operationsWithInput } from './checkGeneratedRequests.js';
import { createFuzzFixture } from './createFuzzFixture.js';

const writeOperations = operationsWithInput.filter(({ method }) => method !== 'get');

setUpTestServer();

/** Shows whether a stored extreme value breaks a later read. */
async function expectListsReadable(client) {
  const listOperations = documentedOperations.filter(
    ({ method, path, querySchema }) =>
      method === 'get' && !path.includes('{') && querySchema.required.length === 0,
  );
  for (const { path } of listOperations) {
    expect((await client.get(path)).status, `GET ${path}`).toBeLessThan(500);
  }
}

describe('a write with extreme or invalid input never fails, and a refused one stores nothing', () => {
  it.each(writeOperations)('$operationId', async operation => {
    const fixture = await createFuzzFixture();
    let expectedHashes = null;

    await checkGeneratedRequests({ operation, fixture }, async sendRequest => {
      expectedHashes ??= await hashTables();
      const response = await sendRequest();
      expect(response.status).toBeLessThan(500);
      if (response.ok) {
        expectedHashes = null;
      } else {
        expect(await hashTables()).toEqual(expectedHashes);
      }
    });

    await runDueJobs();
    expect(await listJobErrors()).toEqual([]);
    if (operation.bodySchema) {
      await expectListsReadable(fixture.client);
    }
  });
});
