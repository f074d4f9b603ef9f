import { createCameraTarget } from './mapCamera';

it('widens the bounds of a single point to 0.005 degrees', () => {
  const { bounds } = createCameraTarget({ bounds: { south: 35, west: 139, north: 35, east: 139 } });

  expect(bounds).toEqual({ sw: [138.9975, 34.9975], ne: [139.0025, 35.0025] });
});
