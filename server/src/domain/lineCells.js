import { decodePolyline } from './geometry.js';
import { generateLineSamples } from './lineSamples.js';

const CELL_SIZE_DEGREES = 0.02;
// Longitudes -180 and 180 each have a column.
const COLUMN_COUNT = 360 / CELL_SIZE_DEGREES + 1;
const SAMPLE_SPACING_M = 100;
const MAX_CELL_COUNT = 500;

/** The ids of the distinct cells that `encodedPolylines` pass, up to `MAX_CELL_COUNT`. */
export function listCellIds(encodedPolylines) {
  const cellIds = new Set();
  for (const polyline of encodedPolylines) {
    for (const sample of generateLineSamples(decodePolyline(polyline), SAMPLE_SPACING_M)) {
      cellIds.add(computeCellId(sample));
    }
  }
  return [...cellIds].slice(0, MAX_CELL_COUNT);
}

function computeCellId({ lat, lon }) {
  return Math.floor(lat / CELL_SIZE_DEGREES) * COLUMN_COUNT + Math.floor(lon / CELL_SIZE_DEGREES);
}

/** Indexes lines, each a list of distinct cell ids, to compare any number of routes with. */
export function indexLineCells(lines) {
  const lineIndexesByCellId = new Map();
  lines.forEach((cellIds, lineIndex) => {
    for (const cellId of cellIds) {
      if (!lineIndexesByCellId.has(cellId)) {
        lineIndexesByCellId.set(cellId, []);
      }
      lineIndexesByCellId.get(cellId).push(lineIndex);
    }
  });
  return { lines, lineIndexesByCellId };
}

/** For each indexed line: the cells in both it and `cellIds`, divided by the cells in either. */
export function computeCellOverlaps({ lines, lineIndexesByCellId }, cellIds) {
  const sharedCounts = Array(lines.length).fill(0);
  for (const cellId of cellIds) {
    for (const lineIndex of lineIndexesByCellId.get(cellId) ?? []) {
      sharedCounts[lineIndex] += 1;
    }
  }
  return sharedCounts.map((sharedCount, lineIndex) =>
    sharedCount === 0 ? 0 : sharedCount / (lines[lineIndex].length + cellIds.length - sharedCount),
  );
}
