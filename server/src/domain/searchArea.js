import { cross, range } from 'd3-array';
import { uniq } from 'es-toolkit';
import { computeBoundingBox, computeDistanceM } from './geometry.js';
import { METRES_PER_KM } from './units.js';

const CELLS_PER_DEGREE = 2;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
// From a cell's centre to its corner, at the equator.
const MAX_CELL_RADIUS_KM = 39.4;

export function computeDistanceToRideKm(origin, { meetLat: lat, meetLon: lon }) {
  return computeDistanceM(origin, { lat, lon }) / METRES_PER_KM;
}

/** Bounds that hold the whole circle. Their longitudes may pass the antimeridian. */
export function computeEnclosingBounds(center, radiusKm) {
  const radiusM = radiusKm * METRES_PER_KM;
  const { south, north } = computeBoundingBox(center, radiusM);
  // A degree of longitude is shortest on the side nearer the pole.
  const polewardLat = Math.min(90, Math.max(-south, north));
  const { west, east } = computeBoundingBox({ lat: polewardLat, lon: center.lon }, radiusM);
  return { south, west, north, east };
}

/** The cells, numbered as by the SQL function compute_grid_cell, that cover the circle, nearest first. */
export function listGridCells(center, radiusKm) {
  const { south, west, north, east } = computeEnclosingBounds(center, radiusKm);
  const cells = cross(
    listCellIndexes(Math.max(0, south + 90), Math.min(180, north + 90)),
    listCellIndexes(west + 180, east + 180),
    (row, column) => row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT),
  );
  return measureCells(center, uniq(cells))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .map(({ cell }) => cell);
}

/** Gives each `cell` a `distanceKm` that no part of it is nearer than, and sorts them by it. */
export function measureCells(origin, cells) {
  return cells
    .map(cell => ({ cell, distanceKm: computeMinDistanceKm(origin, cell) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function computeMinDistanceKm(origin, cell) {
  const cellCenter = {
    lat: (Math.floor(cell / COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE - 90,
    lon: ((cell % COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE - 180,
  };
  return computeDistanceM(origin, cellCenter) / METRES_PER_KM - MAX_CELL_RADIUS_KM;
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
