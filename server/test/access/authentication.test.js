import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { documentedOperations, fillPath } from '../support/documentedOperations.js';
import { setUpTestServer } from '../support/testServer.js';

const PUBLIC_OPERATION_IDS = ['getHealth', 'createEmailCode', 'createSession'];

setUpTestServer();

/** Calls each of `operations`, and resolves to the ids of those not refused with `refusalCode`. */
async function listAdmittedOperationIds(client, { operations, refusalCode }) {
  const operationIds = [];
  for (const { operationId, method, path } of operations) {
    const response = await client.sendRequest(
      method,
      fillPath(path, () => randomUUID()),
    );
    if (response.body.code !== refusalCode) {
      operationIds.push(operationId);
    }
  }
  return operationIds;
}

describe('only the health check and sign-in admit a request', () => {
  it.each([
    ['without a token', anonymousClient],
    ['with an unknown token', createApiClient('unknown-token')],
  ])('%s', async (_title, client) => {
    const operationIds = await listAdmittedOperationIds(client, {
      operations: documentedOperations,
      refusalCode: 'UNAUTHENTICATED',
    });

    expect(operationIds).toEqual(PUBLIC_OPERATION_IDS);
  });
});

it('no Admin operation admits a rider', async () => {
  const operations = documentedOperations.filter(({ path }) => path.startsWith('/v1/admin/'));

  const operationIds = await listAdmittedOperationIds(await createRider(), {
    operations,
    refusalCode: 'CURATOR_ONLY',
  });

  expect(operations).not.toHaveLength(0);
  expect(operationIds).toEqual([]);
});
