import { describe, expect, it } from 'vitest';
import { createMessage } from '../factories/chats.js';
import { postReport } from '../factories/reports.js';
import { createRider } from '../factories/riders.js';
import { createRide, createRiders } from '../factories/rides.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNames } from './listNames.js';

setUpTestServer();

function blockRider(blocker, blocked) {
  return blocker.put(`/v1/blocked-riders/${blocked.id}`);
}

/** Boris has sent a message to a chat that `target` and `bystander` are in. */
async function createThreat({ organiserRole = 'sender', elapsedHours = 1 } = {}) {
  const [target, bystander] = await createRiders(2);
  const riders = { sender: await createRider({ displayName: 'Boris' }), target, bystander };
  const { [organiserRole]: organiser, ...participants } = riders;
  const ride = await createRide({ organiser, participants: Object.values(participants) });
  const message = await createMessage(riders.sender, ride, 'Threat');
  advanceTime({ hours: elapsedHours });
  return { ...riders, ride, message };
}

async function listMessages(reader, ride, query) {
  return (await reader.get(`/v1/rides/${ride.id}/messages`, query)).body.items;
}

async function listClosedRideIds(rider) {
  return (await rider.get('/v1/closed-chats')).body.items.map(chat => chat.rideId);
}

describe.each([
  ["a third rider's ride", { organiserRole: 'bystander' }],
  ["the target's ride", { organiserRole: 'target' }],
  ["the sender's upcoming ride", { organiserRole: 'sender' }],
  ["the sender's past ride", { organiserRole: 'sender', elapsedHours: 72 }],
])('after a threat on %s', (_title, options) => {
  it('the blocked target still reads it', async () => {
    const { sender, target, ride } = await createThreat(options);

    await blockRider(sender, target);

    expect(await listMessages(target, ride)).toMatchObject([{ text: 'Threat' }]);
  });

  it.each([
    ['sender', 'target'],
    ['target', 'sender'],
  ])('it can be reported after the %s blocks the %s', async (blockerRole, blockedRole) => {
    const threat = await createThreat(options);

    await blockRider(threat[blockerRole], threat[blockedRole]);

    expect((await postReport(threat.target, 'message', threat.message)).status).toBe(201);
  });
});

it("hides the blocked rider's earlier messages from the blocker", async () => {
  const { sender, target, ride } = await createThreat({ organiserRole: 'bystander' });

  await blockRider(target, sender);

  expect(await listMessages(target, ride)).toEqual([]);
});

it('keeps a block in return when the first block is lifted', async () => {
  const { sender, target } = await createThreat();
  await blockRider(sender, target);
  await blockRider(target, sender);

  await sender.delete(`/v1/blocked-riders/${target.id}`);

  expect((await sender.get(`/v1/riders/${target.id}`)).status).toBe(404);
});

it("accepts a report of the blocker's ride", async () => {
  const { sender, target, ride } = await createThreat();

  await blockRider(sender, target);

  expect((await postReport(target, 'ride', ride)).status).toBe(201);
});

it("accepts a report of the blocker's announcement", async () => {
  const { sender, target, ride } = await createThreat();
  await sender.post(`/v1/rides/${ride.id}/announcements`, { text: 'Threat' });
  const { announcement } = (await target.get(`/v1/rides/${ride.id}`)).body;

  await blockRider(sender, target);

  expect((await postReport(target, 'announcement', announcement)).status).toBe(201);
});

describe("the blocker's new name is not shown", () => {
  async function createRenamedBlocker() {
    const threat = await createThreat();
    await blockRider(threat.sender, threat.target);
    await threat.sender.patch('/v1/me', { displayName: 'New name' });
    return threat;
  }

  it('on an earlier message', async () => {
    const { target, ride } = await createRenamedBlocker();

    expect(await listMessages(target, ride)).toMatchObject([{ senderName: 'Boris' }]);
  });

  it('after a block in return', async () => {
    const { sender, target } = await createRenamedBlocker();

    await blockRider(target, sender);

    expect(await listNames(target, '/v1/blocked-riders')).toEqual(['Boris']);
  });
});

describe("a chat that the organiser's block has closed", () => {
  it.each([{}, { since: '2020-01-01T00:00:00Z' }])(
    "omits other riders' later messages, for the query %j",
    async query => {
      const { sender, target, bystander, ride } = await createThreat();
      await blockRider(sender, target);

      await createMessage(bystander, ride, 'The new meeting point');

      expect(await listMessages(target, ride, query)).toMatchObject([{ text: 'Threat' }]);
    },
  );

  it('is not extended by blocking in return and unblocking', async () => {
    const { sender, target, bystander, ride } = await createThreat({ elapsedHours: 72 });
    await blockRider(sender, target);
    await createMessage(bystander, ride, 'Later');

    await blockRider(target, sender);
    await target.delete(`/v1/blocked-riders/${sender.id}`);

    expect(await listMessages(target, ride)).toMatchObject([{ text: 'Threat' }]);
  });

  it('stays listed after the block is lifted', async () => {
    const { sender, target, ride } = await createThreat();
    await blockRider(sender, target);

    await sender.delete(`/v1/blocked-riders/${target.id}`);

    expect(await listClosedRideIds(target)).toEqual([ride.id]);
  });

  it('is no longer listed once the rider has joined again', async () => {
    const { sender, target, ride } = await createThreat();
    await blockRider(sender, target);
    await sender.delete(`/v1/blocked-riders/${target.id}`);

    await target.post(`/v1/rides/${ride.id}/join`);

    expect(await listClosedRideIds(target)).toEqual([]);
  });
});
