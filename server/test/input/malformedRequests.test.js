import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createCurator } from '../factories/riders.js';
import { documentedOperations, fillPath } from '../support/documentedOperations.js';
import { hashTables } from '../support/hashTables.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

const NESTING_DEPTH = 30_000;

setUpTestServer();

async function sendRawRequest({ token }, { method, path }, { body, headers, id = randomUUID() }) {
  const response = await fetch(testServer.url + fillPath(path, () => id), {
    method: method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...headers,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function buildOversizedBody({ maxBodyBytes }) {
  return '{}'.padEnd(maxBodyBytes + 1);
}

describe('every operation with a body refuses, and stores nothing of', () => {
  const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

  it.each([
    ['truncated JSON', 400, () => ({ body: '{"name":' })],
    ['bytes that are not UTF-8', 400, () => ({ body: Buffer.from([0xff, 0xfe, 0x00, 0x80]) })],
    ['a JSON null', 400, () => ({ body: 'null' })],
    ['corrupt gzip', 400, () => ({ body: '{}', headers: GZIP_HEADERS })],
    ['another media type', 400, () => ({ body: 'a=1', headers: { 'Content-Type': 'text/plain' } })],
    ['deep nesting', 422, () => ({ body: '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH) })],
    ['one byte over its limit', 413, operation => ({ body: buildOversizedBody(operation) })],
    [
      'gzip that expands over its limit',
      413,
      operation => ({ body: gzipSync(buildOversizedBody(operation)), headers: GZIP_HEADERS }),
    ],
  ])('%s', async (_title, expectedStatus, buildRequest) => {
    const curator = await createCurator();
    const initialHashes = await hashTables();

    for (const operation of documentedOperations.filter(({ bodySchema }) => bodySchema)) {
      const { status } = await sendRawRequest(curator, operation, buildRequest(operation));
      expect(status, operation.operationId).toBe(expectedStatus);
    }

    expect(await hashTables()).toEqual(initialHashes);
  });
});

it('every path parameter refuses a broken percent-encoding', async () => {
  const curator = await createCurator();

  for (const operation of documentedOperations.filter(({ path }) => path.includes('{'))) {
    const { status } = await sendRawRequest(curator, operation, { id: '%E3%8' });
    expect(status, operation.operationId).toBe(400);
  }
});

describe('an array of a million invalid items is refused by its length alone', () => {
  it.each([
    ['/v1/activities', 'segments'],
    ['/v1/routes', 'coordinates'],
    ['/v1/routes', 'waypoints'],
    ['/v1/admin/curated-routes', 'highlights'],
    ['/v1/admin/curated-routes', 'areas'],
  ])('POST %s with %s', async (path, field) => {
    const curator = await createCurator();

    const response = await curator.post(path, { source: 'gpx', [field]: Array(1e6).fill(0) });

    const paths = response.body.details.map(detail => detail.path);
    expect(paths.filter(detailPath => detailPath.startsWith(field))).toEqual([field]);
  });
});
