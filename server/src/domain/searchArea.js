import { cross, range } from 'd3-array';
import { computeBoundingBox } from './geometry.js';
import { METRES_PER_KM } from './units.js';

const CELLS_PER_DEGREE = 2;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** Bounds that hold the whole circle. Their longitudes may pass the antimeridian. */
export function computeEnclosingBounds(centre, radiusKm) {
  const radiusM = radiusKm * METRES_PER_KM;
  const { south, north } = computeBoundingBox(centre, radiusM);
  // A degree of longitude is shortest on the side nearer the pole.
  const polewardLat = Math.min(90, Math.max(-south, north));
  const { west, east } = computeBoundingBox({ lat: polewardLat, lon: centre.lon }, radiusM);
  return { south, west, north, east };
}

/** The cells, numbered as by the SQL function compute_grid_cell, that cover the circle. */
export function listGridCells(centre, radiusKm) {
  const { south, west, north, east } = computeEnclosingBounds(centre, radiusKm);
  return cross(
    listCellIndexes(south + 90, north + 90),
    listCellIndexes(west + 180, east + 180),
    (row, column) => row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT),
  );
}

function listCellIndexes(minDegrees, maxDegrees) {
  return range(
    Math.floor(minDegrees * CELLS_PER_DEGREE),
    Math.floor(maxDegrees * CELLS_PER_DEGREE) + 1,
  );
}

/** Brings longitudes into -180 to 180. `west` exceeds `east` when they span the antimeridian. */
export function wrapBounds(bounds) {
  if (bounds.east - bounds.west >= 360) {
    return { ...bounds, west: -180, east: 180 };
  }
  return { ...bounds, west: wrapLongitude(bounds.west), east: wrapLongitude(bounds.east) };
}

function wrapLongitude(lon) {
  return lon - 360 * Math.round(lon / 360);
}
