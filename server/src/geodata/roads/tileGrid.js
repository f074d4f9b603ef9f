import { cross, range } from 'd3-array';

// About 2 km: a dense city tile is some 100 KB, and a 10 km leg needs a few dozen queries.
const TILES_PER_DEGREE = 50;
const COLUMN_COUNT = 360 * TILES_PER_DEGREE;

const getRow = lat => Math.floor((lat + 90) * TILES_PER_DEGREE);
const getColumn = lon => Math.floor((lon + 180) * TILES_PER_DEGREE);
const combineTileId = (row, column) => row * COLUMN_COUNT + column;

export function getTileId({ lat, lon }) {
  return combineTileId(getRow(lat), getColumn(lon));
}

export function listTileIds({ south, west, north, east }) {
  const rows = range(getRow(south), getRow(north) + 1);
  const columns = range(getColumn(west), getColumn(east) + 1);
  return cross(rows, columns, combineTileId);
}

/**
 * Splits a line into pieces, one for each run of segments that touch a tile. A segment that
 * crosses a border belongs to both tiles, so a tile holds every segment at each of its points.
 * @param {Array<?object>} points A null point interrupts the line.
 * @returns {Array<{tileId: number, points: object[]}>}
 */
export function splitLineByTile(points) {
  const pieces = [];
  points.forEach((point, index) => {
    if (!point) {
      return;
    }
    const tileId = getTileId(point);
    const previousPoint = points[index - 1];
    if (!previousPoint) {
      pieces.push({ tileId, points: [point] });
      return;
    }
    pieces.at(-1).points.push(point);
    if (pieces.at(-1).tileId !== tileId) {
      pieces.push({ tileId, points: [previousPoint, point] });
    }
  });
  return pieces.filter(piece => piece.points.length >= 2);
}
