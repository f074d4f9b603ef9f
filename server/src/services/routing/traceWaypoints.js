import { smoothElevations } from '../../geodata/elevation/smoothElevations.js';
import { containsOneWayRoad } from '../../geodata/roads/roadPath.js';

const getPosition = ({ lat, lon }) => ({ lat, lon });

/**
 * Joins waypoints along roads where there are any, and by straight legs elsewhere. Either every
 * coordinate has an `elevationM` or none has, so that climbing is unknown rather than too low.
 * Resolves to `{coordinates, hasOneWayRoads, legs: [{coordinates, followsRoads, straightReason}]}`.
 */
export async function traceWaypoints(roadRouter, waypoints) {
  const positions = waypoints.map(getPosition);
  const roadLegs = await roadRouter.findLegs(positions);

  // A straight leg starts and ends where its neighbours meet the road.
  const lines = roadLegs.map(
    (leg, index) =>
      leg.points ?? [
        roadLegs[index - 1]?.points?.at(-1) ?? positions[index],
        roadLegs[index + 1]?.points?.[0] ?? positions[index + 1],
      ],
  );
  const points = lines.flatMap((line, index) => (index === 0 ? line : line.slice(1)));
  const isOnRoads = roadLegs.every(leg => leg.points);
  const elevationsM = isOnRoads ? smoothElevations(points) : null;

  return {
    coordinates: elevationsM
      ? points.map(({ lat, lon }, index) => ({ lat, lon, elevationM: elevationsM[index] }))
      : points.map(getPosition),
    // The roads of a straight leg are unknown.
    hasOneWayRoads: lines.some(containsOneWayRoad) || (isOnRoads ? false : null),
    legs: roadLegs.map(({ straightReason = null }, index) => ({
      coordinates: lines[index].map(getPosition),
      followsRoads: straightReason === null,
      straightReason,
    })),
  };
}
