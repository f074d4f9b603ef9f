// The parsers here share no code with fast-xml-parser and ical-generator, which write the files.
import { gpx as convertGpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { buildStop, createRide } from '../factories/rides.js';
import { createCuratedRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

const TITLE = 'しまなみ 🚲 Tea & <cake>; "hills", \\ ]]>';
// A tenth of a degree of latitude.
const DISTANCE_KM = 11.1195;

setUpTestServer();

async function readGpxFeatures(rider, path) {
  const { content } = (await rider.get(`${path}/gpx`)).body;
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return convertGpxToGeoJson(parser.parseFromString(content, 'text/xml')).features;
}

async function readCalendarEvent(ride) {
  const { content } = (await ride.organiser.get(`/v1/rides/${ride.id}/calendar`)).body;
  return new ICAL.Event(ICAL.Component.fromString(content).getFirstSubcomponent('vevent'));
}

describe('togeojson reads', () => {
  it("a ride's title, positions and elevations", async () => {
    const ride = await createRide({ title: TITLE, distanceKm: DISTANCE_KM, elevationGainM: 300 });

    const [{ properties, geometry }] = await readGpxFeatures(
      ride.organiser,
      `/v1/rides/${ride.id}`,
    );

    expect(properties.name).toBe(TITLE);
    expect(geometry.coordinates.at(0)).toEqual([139.77, 35.68, 0]);
    expect(geometry.coordinates.at(-1)).toEqual([139.77, 35.78, 300]);
  });

  it("a ride's stop as a point", async () => {
    const ride = await createRide({ stops: [buildStop({ name: TITLE, distanceKm: DISTANCE_KM })] });

    const features = await readGpxFeatures(ride.organiser, `/v1/rides/${ride.id}`);

    expect(features.at(-1)).toMatchObject({
      properties: { name: TITLE },
      geometry: { type: 'Point', coordinates: [139.77, expect.closeTo(35.78, 3)] },
    });
  });

  it('an overview as a route', async () => {
    const route = await createCuratedRoute({ isOverview: true });

    expect(await readGpxFeatures(await createRider(), `/v1/routes/${route.id}`)).toMatchObject([
      { properties: { _gpxType: 'rte' }, geometry: { type: 'LineString' } },
    ]);
  });
});

describe('ical.js reads', () => {
  it('text with reserved characters, across folded lines', async () => {
    const description = `${'多摩川🚲を走ります。'.repeat(20)}\nEND:VEVENT`;

    const event = await readCalendarEvent(
      await createRide({ title: TITLE, meetLabel: TITLE, description }),
    );

    expect([event.summary, event.location, event.description]).toEqual([TITLE, TITLE, description]);
  });

  it('the start and the end', async () => {
    const event = await readCalendarEvent(
      await createRide({ paceMinKmh: 20, stops: [buildStop()] }),
    );

    expect(event.startDate.toJSDate()).toEqual(new Date('2027-01-16T07:00+09:00'));
    expect(event.endDate.toJSDate()).toEqual(new Date('2027-01-16T10:15+09:00'));
  });
});
