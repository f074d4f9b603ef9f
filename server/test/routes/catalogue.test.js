import { describe, expect, it } from 'vitest';
import { curatedRouteChangesSchema } from '../../src/schemas/curatedRouteSchemas.js';
import { importCatalogue } from '../../src/services/routes/importCatalogue.js';
import { readCatalogue } from '../../src/services/routes/readCatalogue.js';
import { buildRoad, formatPoints, importRoads } from '../factories/osmExtracts.js';
import { createCurator } from '../factories/riders.js';
import { createRide } from '../factories/rides.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const catalogue = await readCatalogue();

function runImport() {
  return testServer.database.runTransaction(transaction =>
    importCatalogue(transaction, new Date(), testServer.dependencies.roadRouter),
  );
}

async function listRoutes(rider) {
  return (await rider.get('/v1/curated-routes', { limit: 100 })).body.items;
}

describe.each(catalogue)('$content.slug', ({ content, line }) => {
  it('has content that the Admin API accepts', () => {
    expect(curatedRouteChangesSchema.safeParse(content).error).toBeUndefined();
  });

  it('has a climbing figure with its source', () => {
    expect(content).toMatchObject({
      elevationGainM: expect.any(Number),
      climbingSource: expect.any(String),
    });
  });

  it('declares only its own waypoints as fixed points', () => {
    const { turnarounds = [], viaPoints = [], ferryArrivals = [] } = content.tracing ?? {};

    expect(line.waypoints.map(waypoint => waypoint.names.en)).toEqual(
      expect.arrayContaining([...turnarounds, ...viaPoints, ...ferryArrivals]),
    );
  });

  // Straight lines between waypoints cut corners; hairpin climbs lose over half of their length.
  it('has waypoints that cover 40% to 100% of the published distance', () => {
    expect(line.distanceKm / content.distanceKm).toBeGreaterThan(0.4);
    expect(line.distanceKm / content.distanceKm).toBeLessThan(1);
  });
});

describe('importCatalogue', () => {
  it('publishes routes of every difficulty', async () => {
    await runImport();

    const routes = await listRoutes(await createCurator());

    expect(new Set(routes.map(route => route.difficulty))).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  it('leaves a route without road data an overview, with the totals of its file', async () => {
    await runImport();

    const [route] = await listRoutes(await createCurator());

    expect(route).toMatchObject({
      name: 'Shimanami Kaido',
      isOverview: true,
      distanceKm: 70,
      elevationGainM: 510,
    });
  });

  it('changes nothing when it runs again', async () => {
    const curator = await createCurator();
    await runImport();
    const routes = await listRoutes(curator);

    await runImport();

    expect(await listRoutes(curator)).toEqual(routes);
  });

  it("keeps a curator's edit", async () => {
    const curator = await createCurator();
    await runImport();
    const [route] = await listRoutes(curator);
    await curator.patch(`/v1/admin/curated-routes/${route.id}`, { distanceKm: 76 });

    await runImport();

    expect((await listRoutes(curator))[0].distanceKm).toBe(76);
  });

  it('does not restore a deleted route', async () => {
    const curator = await createCurator();
    await runImport();
    const [route, ...otherRoutes] = await listRoutes(curator);
    await curator.delete(`/v1/admin/curated-routes/${route.id}`);

    await runImport();

    expect(await listRoutes(curator)).toEqual(otherRoutes);
  });
});

describe('a catalogue route that the imported roads cover', () => {
  const { content, line } = catalogue.find(entry => entry.content.slug === 'arakawa');
  const importCourse = () => importRoads(buildRoad(formatPoints(line.waypoints)));

  async function importAndReadRoute(curator) {
    await runImport();
    const { id } = (await listRoutes(curator)).find(({ name }) => name === content.texts.en.name);
    return (await curator.get(`/v1/curated-routes/${id}`)).body;
  }

  it('becomes an exact track under the same id', async () => {
    const curator = await createCurator();
    const { id } = await importAndReadRoute(curator);
    await importCourse();

    expect(await importAndReadRoute(curator)).toMatchObject({ id, isOverview: false });
  });

  it('keeps the positions of its highlights', async () => {
    const listPositions = route => route.guide.highlights.map(({ lat, lon }) => [lat, lon]);
    const curator = await createCurator();
    const overview = await importAndReadRoute(curator);
    await importCourse();

    expect(listPositions(await importAndReadRoute(curator))).toEqual(listPositions(overview));
  });

  it('exports its credit, its highlights and a track', async () => {
    const curator = await createCurator();
    await importCourse();
    const { id } = await importAndReadRoute(curator);

    const { body } = await curator.get(`/v1/routes/${id}/gpx`);

    expect(body.content).toMatch(/<copyright author="OpenStreetMap contributors">.*<wpt .*<trk>/);
  });

  it('leaves an earlier ride on its own copy', async () => {
    const curator = await createCurator();
    const overview = await importAndReadRoute(curator);
    const ride = await createRide({ organiser: curator, routeId: overview.id });
    await importCourse();

    await runImport();

    const { body } = await curator.get(`/v1/rides/${ride.id}`);
    expect(body.route.polyline).toBe(overview.polyline);
  });

  it('stays an overview after a curator has edited it', async () => {
    const curator = await createCurator();
    const { id } = await importAndReadRoute(curator);
    await curator.patch(`/v1/admin/curated-routes/${id}`, { difficulty: 2 });
    await importCourse();

    expect((await importAndReadRoute(curator)).isOverview).toBe(true);
  });

  it('gets the same line from Admin as from the import', async () => {
    const curator = await createCurator();
    const { id } = await importAndReadRoute(curator);
    await importCourse();

    const { body } = await curator.post(`/v1/admin/curated-routes/${id}/trace-preview`, {});

    expect(body.polyline).toBe((await importAndReadRoute(curator)).polyline);
  });
});
