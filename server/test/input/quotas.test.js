import { range } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { buildRecordingBody, createActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { buildRideBody, createRide, createRiders } from '../factories/rides.js';
import { buildNorthboundCoordinates, createRoute } from '../factories/routes.js';
import { advanceTime } from '../support/clock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** Copies the table's only row, under new ids, until the table has `rowCount` rows. */
async function fillTable(tableName, rowCount) {
  const { columns } = await testServer.database.queryRow(sql`
    SELECT string_agg(column_name, ', ') AS columns
    FROM information_schema.columns
    WHERE table_name = ${tableName} AND column_name <> 'id' AND is_generated = 'NEVER'
  `);
  await testServer.database.executeStatement(sql`
    INSERT INTO ${raw(tableName)} (${raw(columns)})
    SELECT ${raw(columns)} FROM ${raw(tableName)}, generate_series(2, ${rowCount})
  `);
}

/** Resolves to the first response's status and the second one's error code. */
async function postTwice(rider, path, buildBody) {
  const firstResponse = await rider.post(path, buildBody(0));
  const secondResponse = await rider.post(path, buildBody(1));
  return [firstResponse.status, secondResponse.body.code];
}

describe('a rider can store', () => {
  it('20,000 activities', async () => {
    const rider = await createRider();
    await createActivity(rider, { startedAt: '2020-01-01' });
    await fillTable('activities', 19_999);

    const results = await postTwice(rider, '/v1/activities', index =>
      buildRecordingBody({ startedAt: `2027-01-0${index + 1}` }),
    );

    expect(results).toEqual([201, 'TOO_MANY_ACTIVITIES']);
  });

  it('2,000 routes', async () => {
    const rider = await createRider();
    await createRoute(rider);
    await fillTable('routes', 1999);
    const body = { name: 'Loop', coordinates: buildNorthboundCoordinates() };

    expect(await postTwice(rider, '/v1/routes', () => body)).toEqual([201, 'TOO_MANY_ROUTES']);
  });

  it('500 upcoming rides', async () => {
    // A public ride could not be copied, because its share token is unique.
    const { organiser, routeId } = await createRide({ visibility: 'friends' });
    await fillTable('rides', 499);
    const body = buildRideBody({ routeId });

    expect(await postTwice(organiser, '/v1/rides', () => body)).toEqual([201, 'TOO_MANY_RIDES']);
  });
});

describe('after 200 invitations, one more', () => {
  it.each([
    ['is refused within 24 hours', 23, 409],
    ['is sent after 24 hours', 24, 200],
  ])('%s', async (_title, hours, expectedStatus) => {
    const { id, organiser } = await createRide();
    const inviteeIds = (await createRiders(20)).map(rider => rider.id);
    await Promise.all(range(10).map(() => createRide({ organiser, inviteeIds })));
    advanceTime({ hours });

    const response = await organiser.post(`/v1/rides/${id}/invite`, {
      inviteeIds: [inviteeIds[0]],
    });

    expect(response.status).toBe(expectedStatus);
  });
});
