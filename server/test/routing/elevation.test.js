import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildRoad, importMap, previewMapRoute, writeTerrain } from '../factories/osmExtracts.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const VOID_ELEVATION = -32768;
const DETAILED_ROAD = buildRoad(
  range(0, 4001, 25)
    .map(x => `${x},0`)
    .join(' '),
);
const getSlopeElevationM = x => 3000 + 0.05 * x;

async function importTerrain(getElevationM, ways = [buildRoad('0,0 4000,0')]) {
  await importMap({ ways, elevationDirectory: await writeTerrain(getElevationM) });
}

async function getGainM(points = '0,0 4000,0') {
  return (await previewMapRoute(points)).elevationGainM;
}

describe('climbing of a drawn route', () => {
  it('is 200 m for 4 km at 5%', async () => {
    await importTerrain(getSlopeElevationM);

    expect(await getGainM()).toBeCloseTo(200, -1);
  });

  it('has a profile from the elevation of the start to that of the end', async () => {
    await importTerrain(getSlopeElevationM);

    const { elevationProfile } = await previewMapRoute('3000,0 1000,0');

    expect([elevationProfile[0], elevationProfile.at(-1)]).toEqual([3150, 3050]);
  });

  it('interpolates across void cells', async () => {
    await importTerrain(x => (x > 1500 && x < 2000 ? VOID_ELEVATION : getSlopeElevationM(x)));

    expect(await getGainM()).toBeCloseTo(200, -1);
  });

  it('smooths out noise that would add 100 m to a level road', async () => {
    await importTerrain(x => 50 + 4 * Math.sin((2 * Math.PI * x) / 200), [DETAILED_ROAD]);

    expect(await getGainM()).toBeLessThan(10);
  });

  it('keeps over 80% of five hills of 20 m, 800 m apart', async () => {
    await importTerrain(x => 50 - 10 * Math.cos((2 * Math.PI * x) / 800), [DETAILED_ROAD]);

    expect(await getGainM()).toBeGreaterThan(80);
  });

  it.each([
    ['tunnel', 400],
    ['bridge', 0],
  ])('ignores the terrain along a %s', async (structure, terrainElevationM) => {
    await importTerrain(
      x => (x > 1200 && x < 2800 ? terrainElevationM : 100),
      [
        buildRoad('0,0 1000,0'),
        buildRoad('1000,0 3000,0', { [structure]: 'yes' }),
        buildRoad('3000,0 4000,0'),
      ],
    );

    expect(await getGainM()).toBe(0);
  });

  it('is unknown when the road leaves the elevation tiles', async () => {
    await importTerrain(getSlopeElevationM, [buildRoad('40000,0 55000,0')]);

    expect(await getGainM('40000,0 55000,0')).toBeNull();
  });

  it('is unknown when one leg is straight', async () => {
    await importTerrain(getSlopeElevationM);

    expect(await getGainM('0,0 4000,0 4000,9000')).toBeNull();
  });
});
