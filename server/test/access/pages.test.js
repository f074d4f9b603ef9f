import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { pages } from '../../src/pages/pages.js';
import { createMessage } from '../factories/chats.js';
import { createRider } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { hashTables } from '../support/hashTables.js';
import { repeatSequentially } from '../support/repeatSequentially.js';
import { setUpTestServer } from '../support/testServer.js';
import { getPage, postForm } from '../support/webPages.js';

const logLines = [];

setUpTestServer(() => ({ logger: createLogger('info', { write: line => logLines.push(line) }) }));

function listPaths(method) {
  return pages.filter(page => page.method === method).map(page => page.path);
}

function fillPath(path, value) {
  return path.replace(/\{.*\}/, '').replace(/:\w+/, value);
}

describe.each(listPaths('get'))('GET %s', path => {
  async function readWithoutId(id) {
    return (await getPage(fillPath(path, id))).text.replaceAll(id, '');
  }

  it("answers the same for a ride's id, a rider's id and an unknown id", async () => {
    const ride = await createRide();

    const texts = await Promise.all([ride.id, ride.organiser.id, randomUUID()].map(readWithoutId));

    expect(new Set(texts).size).toBe(1);
  });

  it('changes nothing', async () => {
    const { shareUrl } = await createRide();
    const initialHashes = await hashTables();

    await getPage(fillPath(path, shareUrl.split('/').at(-1)));

    expect(await hashTables()).toEqual(initialHashes);
  });

  it('forbids indexing, caching, scripts and the Referer header', async () => {
    const { headers } = await getPage(fillPath(path, randomUUID()));

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
    });
  });

  it.each(['%00', '%E0', '%22%3E%3Cscript%3E'])('handles the malformed value %s', async value => {
    const response = await getPage(`${fillPath(path, value)}?lang=${value}&other=${value}`);

    expect(response.status).toBeLessThan(500);
    expect(response.text).not.toContain('<script');
  });
});

describe.each(listPaths('post'))('POST %s', path => {
  it('refuses an empty form', async () => {
    expect((await postForm(path, {})).clientError).toBe(true);
  });

  it('refuses a form of over 4 KiB', async () => {
    expect((await postForm(path, { email: 'a'.repeat(4096) })).status).toBe(413);
  });
});

it("a ride's page names no rider but the organiser, and holds no address or chat message", async () => {
  const organiser = await createRider({ displayName: 'Kenji Mori' });
  const participant = await createRider({ displayName: 'Zephyrine' });
  const invitee = await createRider({ displayName: 'Quintavius' });
  const ride = await createRide({
    organiser,
    participants: [participant],
    inviteeIds: [invitee.id],
  });
  const message = await createMessage(participant, ride);
  const riderValues = [organiser, participant, invitee].flatMap(rider => [
    rider.id,
    rider.email,
    rider.displayName,
  ]);

  const { text } = await getPage(ride.shareUrl);

  expect([...riderValues, message.text].filter(value => text.includes(value))).toEqual([
    'Kenji Mori',
  ]);
});

it('the log holds no share token', async () => {
  const { shareUrl, organiser } = await createRide();
  const token = shareUrl.split('/').at(-1);

  await getPage(shareUrl);
  await getPage(`${shareUrl}/route.png`);
  await organiser.get('/v1/shared-ride', { token });

  await expect.poll(() => logLines.join()).toContain('/v1/shared-ride');
  expect(logLines.join()).not.toContain(token);
});

it('an IP address may submit the deletion forms 60 times an hour', async () => {
  const responses = await repeatSequentially(61, () => postForm('/delete-account', {}));

  expect(responses.findIndex(response => response.status === 429)).toBe(60);
});
