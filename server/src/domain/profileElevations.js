import { sum } from 'd3-array';
import { computeDistanceM, computeLineLengthM } from './geometry.js';

/**
 * Gives each point of `lines` the elevation that `elevationProfile` has at its distance.
 * An activity stores its profile, and not the elevation of each point.
 */
export function applyElevationProfile(lines, elevationProfile) {
  const lastIndex = elevationProfile.length - 1;
  const spacingM = sum(lines, computeLineLengthM) / lastIndex;
  let distanceM = 0;
  return lines.map(points =>
    points.map((point, pointIndex) => {
      distanceM += computeDistanceM(points[pointIndex - 1] ?? point, point);
      const index = Math.min(Math.floor(distanceM / spacingM), lastIndex - 1);
      const [fromM, toM] = elevationProfile.slice(index, index + 2);
      return { ...point, elevationM: fromM + (distanceM / spacingM - index) * (toM - fromM) };
    }),
  );
}
