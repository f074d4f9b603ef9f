import { round } from 'es-toolkit';
import { computeLineLengthM, encodePolyline } from '../../domain/geometry.js';
import { computeRouteTotals } from '../../domain/trackTotals.js';
import { METRES_PER_KM } from '../../domain/units.js';
import { traceWaypoints } from './traceWaypoints.js';

function presentLeg({ coordinates, followsRoads, straightReason }) {
  return {
    polyline: encodePolyline(coordinates),
    distanceKm: round(computeLineLengthM(coordinates) / METRES_PER_KM, 3),
    followsRoads,
    straightReason,
  };
}

export async function previewRoute(roadRouter, waypoints) {
  const { coordinates, legs } = await traceWaypoints(roadRouter, waypoints);
  const { distanceKm, elevationGainM, elevationProfile } = computeRouteTotals(coordinates);
  return {
    polyline: encodePolyline(coordinates),
    distanceKm,
    elevationGainM,
    elevationProfile,
    legs: legs.map(presentLeg),
  };
}
