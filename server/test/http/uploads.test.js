import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildRecordingBody } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { startRawRequest } from '../support/startRawRequest.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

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

it('answers a declared 11 MiB body with 413 before any of it is sent', async () => {
  const request = await startUpload({ 'Content-Length': 11 * 1024 * 1024 });

  request.flushHeaders();

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
});

describe('an upload that stalls', () => {
  it("does not block another rider's upload", async () => {
    (await startUpload()).write('{"source":');

    expect((await uploadCompressedRecording()).status).toBe(201);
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
