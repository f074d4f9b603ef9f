import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildStop, createRide } from '../factories/rides.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

async function readCalendarLines(ride) {
  const response = await ride.organiser.get(`/v1/rides/${ride.id}/calendar`);
  return response.body.content.split('\r\n');
}

describe('GET /v1/rides/{id}/gpx', () => {
  it('names the track after the ride', async () => {
    const ride = await createRide({ title: 'Hills & <cake>' });

    const response = await ride.organiser.get(`/v1/rides/${ride.id}/gpx`);

    expect(new XMLParser().parse(response.body.content).gpx.trk.name).toBe('Hills & <cake>');
  });

  it('writes a stop as a waypoint on the line', async () => {
    // A tenth of a degree of latitude is 11.12 km.
    const ride = await createRide({
      stops: [buildStop({ name: 'Tea & <cake>', distanceKm: 11.12 })],
    });

    const response = await ride.organiser.get(`/v1/rides/${ride.id}/gpx`);

    expect(response.body.content).toMatch(
      /<wpt lat="35.7800\d" lon="139.77000"><name>Tea &amp; &lt;cake&gt;<\/name><\/wpt>/,
    );
  });

  it('serves a ride on a curated route to a rider outside Japan', async () => {
    const ride = await createRide({ routeId: (await createCuratedRoute()).id });
    const visitor = await createRider({ countryCode: 'US' });

    const response = await visitor.get(`/v1/rides/${ride.id}/gpx`);

    expect(response.body.content).toContain('<trkpt');
  });
});

describe('GET /v1/rides/{id}/calendar', () => {
  it('lasts 3.25 hours for 50 km from 20 km/h with a stop of 30 minutes', async () => {
    const lines = await readCalendarLines(
      await createRide({ paceMinKmh: 20, stops: [buildStop()] }),
    );

    expect(lines).toContain('DTSTART:20270115T220000Z');
    expect(lines).toContain('DTEND:20270116T011500Z');
  });

  it("keeps the organiser's text from adding calendar lines", async () => {
    const lines = await readCalendarLines(await createRide({ description: 'Hi;\r\nEND:VEVENT' }));

    expect(lines).toContain('DESCRIPTION:Hi\\;\\nEND:VEVENT');
  });

  it('supersedes the earlier event after a cancellation', async () => {
    const ride = await createRide();
    await ride.organiser.post(`/v1/rides/${ride.id}/cancel`);

    expect(await readCalendarLines(ride)).toEqual(
      expect.arrayContaining([`UID:${ride.id}`, 'SEQUENCE:1', 'STATUS:CANCELLED']),
    );
  });
});
