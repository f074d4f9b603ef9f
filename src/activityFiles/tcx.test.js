import { buildTrackpoints, formatTcx, formatTcxTrack } from '../../test/factories/activityFiles';
import { decodeActivityFile } from './decodeActivityFile';

async function decodeSegments(content) {
  return (await decodeActivityFile(Buffer.from(content))).segments;
}

describe('a point without a position, between fixes 0.002° apart', () => {
  async function decodeLatitudeSteps(odometersM) {
    const points = buildTrackpoints(3).map((point, index) => ({
      ...point,
      lat: index === 1 ? null : point.lat,
      odometerM: odometersM[index],
    }));
    const [segment] = await decodeSegments(formatTcx([formatTcxTrack(points)]));
    return segment.latDeltas.slice(1);
  }

  it('is interpolated by its distance, as in a tunnel', async () => {
    expect(await decodeLatitudeSteps([0, 55, 220])).toEqual([5000, 15_000]);
  });

  it('is dropped when its distance has not advanced', async () => {
    expect(await decodeLatitudeSteps([0, 0, 220])).toEqual([20_000]);
  });
});

it('keeps only the ride of a triathlon with transitions', async () => {
  const points = buildTrackpoints(10);
  const formatTrack = startIndex => formatTcxTrack(points.slice(startIndex, startIndex + 2));

  const segments = await decodeSegments(`<TrainingCenterDatabase><Activities><MultiSportSession>
    <FirstSport><Activity Sport="Other"><Lap>${formatTrack(0)}</Lap></Activity></FirstSport>
    <NextSport>
      <Transition>${formatTrack(2)}</Transition>
      <Activity Sport="Biking"><Lap>${formatTrack(4)}</Lap></Activity>
    </NextSport>
    <NextSport>
      <Transition>${formatTrack(6)}</Transition>
      <Activity Sport="Running"><Lap>${formatTrack(8)}</Lap></Activity>
    </NextSport>
  </MultiSportSession></Activities></TrainingCenterDatabase>`);

  expect(segments.map(segment => segment.elevationsM)).toEqual([[104, 105]]);
});
