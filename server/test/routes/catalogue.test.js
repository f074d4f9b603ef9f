import { describe, expect, it } from 'vitest';
import { curatedRouteChangesSchema } from '../../src/schemas/curatedRouteSchemas.js';
import { importCatalogue, readCatalogue } from '../../src/services/routes/importCatalogue.js';
import { createCurator } from '../factories/riders.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const catalogue = await readCatalogue();

function runImport() {
  return testServer.database.runTransaction(transaction =>
    importCatalogue(transaction, new Date()),
  );
}

async function listRoutes(rider) {
  return (await rider.get('/v1/curated-routes', { limit: 100 })).body.items;
}

describe.each(catalogue)('$content.slug', ({ content, line }) => {
  it('has content that the Admin API accepts', () => {
    expect(curatedRouteChangesSchema.safeParse(content).error).toBeUndefined();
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

  it('gives an overview its published distance, and no climbing without a source', async () => {
    await runImport();

    const [route] = await listRoutes(await createCurator());

    expect(route).toMatchObject({
      name: 'Shimanami Kaido',
      isOverview: true,
      distanceKm: 70,
      elevationGainM: null,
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
