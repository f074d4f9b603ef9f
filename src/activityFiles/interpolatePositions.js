export function hasPosition({ lat, lon }) {
  const isInRange = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0);
}

/**
 * Places the points between two fixes on the straight line that joins those, where a wheel sensor
 * shows that the ride went on, as in a tunnel. Any other point without a position is dropped.
 * @param {import('./trackBuilder.js').Trackpoint[]} points
 */
export function interpolatePositions(points) {
  const positionedPoints = [];
  let pendingPoints = [];
  for (const point of points) {
    if (hasPosition(point)) {
      const previousFix = positionedPoints[positionedPoints.length - 1];
      pendingPoints
        .filter(pending => isOdometerBetween(pending, previousFix, point))
        .forEach(pending => positionedPoints.push(placeBetween(pending, previousFix, point)));
      positionedPoints.push(point);
      pendingPoints = [];
    } else {
      pendingPoints.push(point);
    }
  }
  return positionedPoints;
}

function isOdometerBetween({ odometerM }, from, to) {
  return from?.odometerM < odometerM && odometerM < to.odometerM;
}

function placeBetween(point, from, to) {
  const ratio = (point.odometerM - from.odometerM) / (to.odometerM - from.odometerM);
  return {
    ...point,
    lat: from.lat + ratio * (to.lat - from.lat),
    lon: from.lon + ratio * (to.lon - from.lon),
  };
}
