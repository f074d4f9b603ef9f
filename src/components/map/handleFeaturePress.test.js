import { handleFeaturePress } from './handleFeaturePress';

const CLUSTER = { properties: { cluster: true } };
const STATION = [139.7, 35.6];

async function pressCluster(positionsById, selectedPointId) {
  const leaves = Object.entries(positionsById).map(([pointId, coordinates]) => ({
    properties: { pointId },
    geometry: { coordinates },
  }));
  const handlers = { moveCamera: jest.fn(), onPointPress: jest.fn() };
  await handleFeaturePress(CLUSTER, {
    ...handlers,
    selectedPointId,
    getClusterLeaves: async () => leaves,
  });
  return handlers;
}

it('fits the camera to a cluster of separate points', async () => {
  const { moveCamera } = await pressCluster({ first: STATION, second: [139.5, 35.8] });

  expect(moveCamera.mock.lastCall[0].bounds).toEqual({ sw: [139.5, 35.6], ne: [139.7, 35.8] });
});

it.each([
  { selectedPointId: null, expected: 'first' },
  { selectedPointId: 'first', expected: 'second' },
  { selectedPointId: 'second', expected: 'first' },
])(
  'selects $expected after $selectedPointId among points at one coordinate',
  async ({ selectedPointId, expected }) => {
    const { onPointPress } = await pressCluster(
      { first: STATION, second: STATION },
      selectedPointId,
    );

    expect(onPointPress).toHaveBeenCalledWith(expected);
  },
);
