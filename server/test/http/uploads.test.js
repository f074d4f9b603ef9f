import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { createImage } from '../factories/photos.js';
import { createRider } from '../factories/riders.js';
import { startRawRequest } from '../support/startRawRequest.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const LARGE_BODY_BYTES = 9 * 1024 * 1024;

async function startUpload(headers) {
  const rider = await createRider();
  const request = startRawRequest(rider, { method: 'POST', path: '/v1/activities', headers });
  onTestFinished(() => request.destroy());
  return request;
}

async function uploadCompressedRecording() {
  const rider = await createRider();
  return rider.post('/v1/activities', gzipSync(JSON.stringify(buildRecordingBody())), {
    headers: { 'Content-Encoding': 'gzip' },
  });
}

async function uploadLargeRecording() {
  const request = await startUpload({ 'Content-Length': LARGE_BODY_BYTES });
  request.end(JSON.stringify(buildRecordingBody()).padEnd(LARGE_BODY_BYTES));
  const [response] = await once(request, 'response');
  return response;
}

it('answers a declared 11 MiB body with 413 before any of it is sent', async () => {
  const request = await startUpload({ 'Content-Length': 11 * 1024 * 1024 });

  request.flushHeaders();

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
});

it('answers 11 MiB of undeclared length with 413', async () => {
  const request = await startUpload({ 'Transfer-Encoding': 'chunked' });

  const [response] = await once(request.end(' '.repeat(11 * 1024 * 1024)), 'response');

  expect(response.statusCode).toBe(413);
});

it('deletes the temporary file of a large body', async () => {
  const parseUpload = vi.spyOn(testServer.dependencies.trackPool, 'parseUpload');

  await uploadLargeRecording();

  const [{ filePath }] = parseUpload.mock.lastCall;
  expect(filePath).toContain('ashinami-upload-');
  expect(existsSync(filePath)).toBe(false);
});

it('saves an upload after the track worker has crashed', async () => {
  const activity = { riddenPolylines: Array(10_000).fill('??'.repeat(1000)) };
  await expect(
    testServer.dependencies.trackPool.buildRouteFromActivity({ activity }),
  ).rejects.toMatchObject({ code: 'ERR_WORKER_OUT_OF_MEMORY' });

  expect((await uploadCompressedRecording()).status).toBe(201);
});

describe('an Idempotency-Key that has saved an upload', () => {
  const options = { idempotencyKey: 'key-1' };

  it('returns the first result for the same recording, compressed', async () => {
    const rider = await createRider();
    const firstResponse = await rider.post('/v1/activities', buildRecordingBody(), options);

    const bytes = gzipSync(JSON.stringify(buildRecordingBody()));
    const headers = { 'Content-Encoding': 'gzip' };
    const retryResponse = await rider.post('/v1/activities', bytes, { ...options, headers });

    expect(retryResponse.body).toEqual(firstResponse.body);
  });

  it('is refused for other trackpoints', async () => {
    const rider = await createRider();
    await rider.post('/v1/activities', buildRecordingBody(), options);

    const otherBody = buildRecordingBody({ intervalS: 21 });
    const response = await rider.post('/v1/activities', otherBody, options);

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('returns the first result for the same photo', async () => {
    const rider = await createRider();
    const body = { base64: (await createImage().png().toBuffer()).toString('base64') };
    const firstResponse = await rider.put('/v1/me/photo', body, options);

    const retryResponse = await rider.put('/v1/me/photo', body, options);

    expect(retryResponse).toMatchObject({ status: 200, body: firstResponse.body });
  });
});

describe('an upload that stalls', () => {
  it("does not block another rider's upload", async () => {
    (await startUpload()).write('{"source":');

    expect((await uploadCompressedRecording()).status).toBe(201);
  });

  it('does not block a large upload, even with ten other large ones stalled', async () => {
    const headers = { 'Content-Length': LARGE_BODY_BYTES };
    const requests = await Promise.all(range(10).map(() => startUpload(headers)));
    requests.forEach(request => request.write('{"source":'));

    expect((await uploadLargeRecording()).statusCode).toBe(201);
  });

  it('is saved when the rest arrives', async () => {
    const text = JSON.stringify(buildRecordingBody());
    const request = await startUpload();
    request.write(text.slice(0, 100));
    await uploadCompressedRecording();

    const [response] = await once(request.end(text.slice(100)), 'response');

    expect(response.statusCode).toBe(201);
  });
});

describe('40 uploads at once', () => {
  const uploadAll = () => Promise.all(range(40).map(uploadCompressedRecording));

  it('are all saved', async () => {
    const responses = await uploadAll();

    expect(responses.map(response => response.status)).toEqual(Array(40).fill(201));
  });

  it('hold no database connection while they wait for the track pool', async () => {
    const { database, trackPool } = testServer.dependencies;
    const { parseUpload } = trackPool;
    const resumeCallbacks = [];
    vi.spyOn(trackPool, 'parseUpload').mockImplementation(async task => {
      await new Promise(resolve => resumeCallbacks.push(resolve));
      return parseUpload(task);
    });
    const uploads = uploadAll();
    await vi.waitUntil(() => resumeCallbacks.length === 40, { timeout: 60_000 });

    const busyConnectionCount = database.pool.totalCount - database.pool.idleCount;

    resumeCallbacks.forEach(resumeUpload => resumeUpload());
    await uploads;
    expect(busyConnectionCount).toBe(0);
  });
});
