import { computeDistanceM } from '../../src/domain/geometry.js';
import { encodeUploadedSegment } from '../encodeUploadedSegment.js';

const MS_PER_M_AT_1_KMH = 3600;

/** The upload of a ride along the demo route `route`, slower uphill and a little faster down. */
export function buildDemoRecording({ route, startedAt, flatSpeedKmh }) {
  let timeMs = startedAt.getTime();
  const points = route.coordinates.map((point, index) => {
    const previousPoint = route.coordinates[index - 1] ?? point;
    const distanceM = computeDistanceM(previousPoint, point);
    // A metre of climbing costs 20 flat metres; a descent gives back at most 5% of its length.
    const climbCostM = Math.max(
      20 * (point.elevationM - previousPoint.elevationM),
      -distanceM / 20,
    );
    timeMs += ((distanceM + climbCostM) * MS_PER_M_AT_1_KMH) / flatSpeedKmh;
    return { ...point, timeMs };
  });
  return { source: 'fit', rideType: 'standard', segments: [encodeUploadedSegment(points)] };
}
