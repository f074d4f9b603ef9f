import polyline from '@mapbox/polyline';

const POLYLINE = polyline.encode([
  [35.6, 139.7],
  [35.7, 139.7],
  [35.7, 139.8],
]);

export function buildRouteSummary(fields) {
  return {
    id: crypto.randomUUID(),
    name: 'Lake loop',
    distanceKm: 70,
    elevationGainM: 400,
    difficulty: 2,
    thumbnailPolyline: POLYLINE,
    ...fields,
  };
}

export function buildRouteDetail(fields) {
  return buildRouteSummary({ polyline: POLYLINE, ...fields });
}
