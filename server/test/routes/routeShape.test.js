import { expect, it } from 'vitest';
import { createThumbnailPolyline } from '../../src/domain/geometry.js';
import { classifyShape } from '../../src/domain/routeShape.js';

/** `corners` holds whitespace-separated `east,north` pairs, in units of about 1.1 km. */
function buildRoute(corners) {
  const points = corners.match(/\S+/g).map(pair => {
    const [east, north] = pair.split(',');
    return { lat: north / 100, lon: east / 100 };
  });
  return { thumbnailPolyline: createThumbnailPolyline(points) };
}

it.each([
  ['a line that ends elsewhere', 'one_way', '0,0 10,0 10,10'],
  ['a short line whose ends are 1.1 km apart', 'one_way', '0,0 1,0'],
  ['a square', 'loop', '0,0 10,0 10,10 0,10 0,0'],
  ['a square with trimmed ends', 'loop', '0.5,0 10,0 10,10 0,10 0,0.5'],
  ['four laps', 'loop', `${'0,0 1,0 1,1 0,1 '.repeat(4)} 0,0`],
  ['a figure of eight', 'loop', '0,0 10,10 10,0 0,10 0,0'],
  ['a road ridden both ways', 'out_and_back', '0,0 10,0 10,10 10,0 0,0'],
  ['the two banks of a river', 'out_and_back', '0,0 20,0 20,0.4 0,0.4 0,0'],
])('classifies %s as %s', (_title, expectedShape, corners) => {
  expect(classifyShape(buildRoute(corners))).toBe(expectedShape);
});
