import polylineCodec from '@mapbox/polyline';
import { projectPolyline } from './projectPolyline';

function projectIntoSquare(...coordinates) {
  const box = { width: 120, height: 120, padding: 10 };
  const points = projectPolyline(polylineCodec.encode(coordinates), box);
  return points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
}

it('draws a northbound line upwards through the center', () => {
  expect(projectIntoSquare([35, 139], [36, 139])).toEqual(['60,110', '60,10']);
});

it('draws a degree of longitude at half width at latitude 60', () => {
  expect(projectIntoSquare([60, 10], [61, 11])).toEqual(['35,110', '85,10']);
});

it('draws an eastbound crossing of the antimeridian from left to right', () => {
  expect(projectIntoSquare([-16, 179.9], [-16, -179.9])).toEqual(['10,60', '110,60']);
});

it('centers a line without length', () => {
  expect(projectIntoSquare([35, 139], [35, 139])).toEqual(['60,60', '60,60']);
});
