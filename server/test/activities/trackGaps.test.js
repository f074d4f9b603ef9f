import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { decodePolyline } from '../../src/domain/geometry.js';
import { createRecordedActivity } from '../factories/activities.js';
import { createRider } from '../factories/riders.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const buildLine = startLat => range(21).map(index => ({ lat: startLat + index / 1000, lon: 139 }));

async function listGapLatitudes(points) {
  const rider = await createRider();
  const { id } = await createRecordedActivity(rider, { points });
  const { body } = await rider.get(`/v1/activities/${id}`);
  const track = decodePolyline(body.trackPolyline);
  return body.straightRanges.map(gap => [track[gap.startIndex].lat, track[gap.endIndex].lat]);
}

it("marks the step of an activity's track that was not ridden", async () => {
  expect(await listGapLatitudes([...buildLine(35), ...buildLine(35.5)])).toEqual([[35.02, 35.5]]);
});

it('marks no step of a continuous straight road', async () => {
  expect(await listGapLatitudes(buildLine(35))).toEqual([]);
});
