import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { createRider } from '../factories/riders.js';
import { createCuratedRoute, createRoute } from '../factories/routes.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

async function exportRoute(rider, route) {
  const { body: file } = await rider.get(`/v1/routes/${route.id}/gpx`);
  return { ...file, gpx: xmlParser.parse(file.content).gpx };
}

async function exportSavedRoute(fields) {
  const rider = await createRider();
  return exportRoute(rider, await createRoute(rider, fields));
}

describe('GET /v1/routes/{id}/gpx', () => {
  it('declares GPX 1.1', async () => {
    const { gpx } = await exportSavedRoute();

    expect(gpx).toMatchObject({ version: '1.1', xmlns: 'http://www.topografix.com/GPX/1/1' });
  });

  it('writes an exact track as <trk> with elevations', async () => {
    const { gpx } = await exportSavedRoute({ distanceKm: 11.1195, elevationGainM: 300 });

    expect(gpx.trk.trkseg.trkpt.at(-1)).toEqual({ lat: '35.78000', lon: '139.77000', ele: 300 });
  });

  it('omits an unknown elevation', async () => {
    const { content } = await exportSavedRoute({ elevationGainM: null });

    expect(content).not.toContain('<ele');
  });

  it('keeps markup in a name as text', async () => {
    const name = `Tom & "Jerry" </name><b> &amp; ]]>`;

    const { content, gpx } = await exportSavedRoute({ name });

    expect(XMLValidator.validate(content)).toBe(true);
    expect(gpx.trk.name).toBe(name);
  });

  it.each([
    ['../Coast: north/south?', 'Coast-north-south.gpx'],
    ['多摩川 朝練', '多摩川-朝練.gpx'],
    ['???', 'ashinami.gpx'],
  ])('names the file of "%s" %s', async (name, expectedFileName) => {
    const { fileName } = await exportSavedRoute({ name });

    expect(fileName).toBe(expectedFileName);
  });

  it('writes an overview as <rte> through its named waypoints', async () => {
    const route = await createCuratedRoute({ isOverview: true });

    const { gpx } = await exportRoute(await createRider(), route);

    expect(gpx.trk).toBeUndefined();
    expect(gpx.rte.rtept.map(point => point.name)).toEqual([
      'South Bridge 南橋',
      'North Pass 北峠',
    ]);
  });

  it('writes a highlight as <wpt> before the line', async () => {
    const texts = { name: 'Bakery', description: 'Opens at 7.' };
    const route = await createCuratedRoute({
      highlights: [{ distanceKm: 0, en: texts, ja: texts }],
    });

    const { content } = await exportRoute(await createRider(), route);

    expect(content).toContain(
      '<wpt lat="35.68000" lon="139.77000"><name>Bakery</name><desc>Opens at 7.</desc></wpt><trk>',
    );
  });
});
