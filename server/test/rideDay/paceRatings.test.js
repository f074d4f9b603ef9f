import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createRide, createRiders } from '../factories/rides.js';
import { advanceTime, getTimeFromNow, setTime } from '../support/clock.js';
import { listTablesContaining } from '../support/listTablesContaining.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

const FIVE_RATINGS = ['as_advertised', 'faster', 'as_advertised', 'as_advertised', 'as_advertised'];

setUpTestServer();

function postRating(rider, ride, rating) {
  return rider.post(`/v1/rides/${ride.id}/pace-rating`, { rating });
}

async function createFinishedRide(riderCount) {
  const riders = await createRiders(riderCount);
  const ride = await createRide({ participants: riders, capacity: 20 });
  setTime(ride.expectedEndAt);
  return { ride, riders };
}

async function createRatedRide(ratings) {
  const { ride, riders } = await createFinishedRide(ratings.length);
  for (const [index, rider] of riders.entries()) {
    await postRating(rider, ride, ratings[index]);
  }
  return ride;
}

async function getOrganiserRecord(ride) {
  return (await ride.organiser.get(`/v1/rides/${ride.id}`)).body.organiserRecord;
}

async function getRatingCounts(rider, ride) {
  return (await rider.get(`/v1/rides/${ride.id}/result`)).body.paceRatingCounts;
}

describe("an organiser's record", () => {
  it.each([
    [4, null],
    [5, 0.8],
    [9, 0.8],
    [10, 0.4],
  ])('after %i ratings has the share %s', async (ratingCount, expectedShare) => {
    const ratings = [...FIVE_RATINGS, ...Array(5).fill('slower')];
    const ride = await createRatedRide(ratings.slice(0, ratingCount));

    expect((await getOrganiserRecord(ride)).asAdvertisedShare).toBe(expectedShare);
  });

  it('counts no ride that is upcoming, cancelled or without another rider', async () => {
    const fields = { organiser: await createRider(), participants: [await createRider()] };
    const ledRide = await createRide(fields);
    await createRide({ ...fields, startAt: getTimeFromNow({ days: 9 }) });
    await createRide({ ...fields, participants: [] });
    await fields.organiser.post(`/v1/rides/${(await createRide(fields)).id}/cancel`, {});
    advanceTime({ days: 3 });

    expect((await getOrganiserRecord(ledRide)).ledRideCount).toBe(1);
  });

  it('shows the organiser the counts of complete batches only', async () => {
    const ride = await createRatedRide(Array(7).fill('faster'));

    expect(await getRatingCounts(ride.organiser, ride)).toEqual({
      slower: 0,
      as_advertised: 0,
      faster: 5,
    });
  });

  it('is erased with the account', async () => {
    const ride = await createRatedRide(['as_advertised']);

    await ride.organiser.delete('/v1/me');

    expect(await listTablesContaining('as_advertised')).toEqual([]);
  });
});

describe('a rating', () => {
  it('counts once when a rider sends two at the same time', async () => {
    const { ride, riders } = await createFinishedRide(1);

    const responses = await Promise.all([
      postRating(riders[0], ride, 'faster'),
      postRating(riders[0], ride, 'faster'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('is refused for the organiser', async () => {
    const { ride } = await createFinishedRide(1);

    expect((await postRating(ride.organiser, ride, 'faster')).body.code).toBe('CANNOT_RATE_PACE');
  });

  it('is refused for a rider who did not ride', async () => {
    const { ride, riders } = await createFinishedRide(1);
    await riders[0].put(`/v1/rides/${ride.id}/attendance`, { isAbsent: true });

    expect((await postRating(riders[0], ride, 'faster')).body.code).toBe('CANNOT_RATE_PACE');
  });

  it('is stored in the totals only', async () => {
    await createRatedRide(['as_advertised']);

    expect(await listTablesContaining('as_advertised')).toEqual(['pace_rating_totals']);
  });

  it('has no part in the request hash that is stored with its Idempotency-Key', async () => {
    const { ride, riders } = await createFinishedRide(1);
    const { database } = testServer;
    await postRating(riders[0], ride, 'slower');
    await database.executeStatement(sql`UPDATE ride_participants SET has_rated_pace = false`);
    await postRating(riders[0], ride, 'faster');

    const rows = await database.queryRows(sql`SELECT request_hash FROM idempotency_keys`);

    expect(rows).toEqual([rows[0], rows[0]]);
  });
});
