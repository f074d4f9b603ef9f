import { closeSync, openSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { cross, sum } from 'd3-array';
import { StartupError } from '../../StartupError.js';
import { createPageReader, PAGE_BYTE_COUNT } from '../pageReader.js';

// A tile is named after its south-west corner. It holds big-endian int16 rows, north to south.
const FILE_NAME_PATTERN = /^([NS])(\d{2})([EW])(\d{3})\.hgt$/i;
const CELL_BYTE_COUNT = 2;
const SIDE_CELL_COUNTS = [1201, 3601];
const VOID_ELEVATION = -32768;
const CORNER_OFFSETS = cross([0, 1], [0, 1]);

const getTileKey = (south, west) => south * 360 + west;

function describeTile(directory, fileName) {
  const [, latHemisphere, lat, lonHemisphere, lon] = FILE_NAME_PATTERN.exec(fileName.toUpperCase());
  const filePath = path.join(directory, fileName);
  const { size } = statSync(filePath);
  const sideCellCount = Math.sqrt(size / CELL_BYTE_COUNT);
  if (!SIDE_CELL_COUNTS.includes(sideCellCount)) {
    throw new StartupError(
      `${filePath} has ${size} bytes, which is neither an SRTM1 nor an SRTM3 tile.`,
    );
  }
  return {
    filePath,
    sideCellCount,
    south: latHemisphere === 'N' ? Number(lat) : -lat,
    west: lonHemisphere === 'E' ? Number(lon) : -lon,
  };
}

function readCell(tile, row, column) {
  const offset = (row * tile.sideCellCount + column) * CELL_BYTE_COUNT;
  return tile.readPage(Math.floor(offset / PAGE_BYTE_COUNT)).readInt16BE(offset % PAGE_BYTE_COUNT);
}

/** Interpolates bilinearly between those of the four surrounding cells that are not void. */
function interpolateElevationM(tile, { lat, lon }) {
  const row = (tile.south + 1 - lat) * (tile.sideCellCount - 1);
  const column = (lon - tile.west) * (tile.sideCellCount - 1);
  const firstRow = Math.min(Math.floor(row), tile.sideCellCount - 2);
  const firstColumn = Math.floor(column);
  const cells = CORNER_OFFSETS.map(([rowOffset, columnOffset]) => ({
    elevationM: readCell(tile, firstRow + rowOffset, firstColumn + columnOffset),
    weight:
      (1 - Math.abs(firstRow + rowOffset - row)) *
      (1 - Math.abs(firstColumn + columnOffset - column)),
  })).filter(cell => cell.elevationM !== VOID_ELEVATION);

  const totalWeight = sum(cells, cell => cell.weight);
  return totalWeight > 0 ? sum(cells, cell => cell.elevationM * cell.weight) / totalWeight : null;
}

/** Opens the `.hgt` files in `directory`. `getElevationM(point)` is null where they have no data. */
export function openSrtmTiles(directory) {
  if (!statSync(directory).isDirectory()) {
    throw new StartupError(`${directory} is a file: name the directory that holds the SRTM tiles.`);
  }
  const descriptions = readdirSync(directory)
    .filter(fileName => FILE_NAME_PATTERN.test(fileName))
    .map(fileName => describeTile(directory, fileName));
  if (descriptions.length === 0) {
    throw new StartupError(`${directory} holds no unzipped SRTM tile, such as N35E139.hgt.`);
  }

  const tilesByKey = new Map();
  for (const description of descriptions) {
    const fileDescriptor = openSync(description.filePath);
    tilesByKey.set(getTileKey(description.south, description.west), {
      ...description,
      fileDescriptor,
      readPage: createPageReader(fileDescriptor),
    });
  }

  return {
    getElevationM(point) {
      const tile = tilesByKey.get(getTileKey(Math.floor(point.lat), Math.floor(point.lon)));
      return tile ? interpolateElevationM(tile, point) : null;
    },
    close() {
      tilesByKey.forEach(tile => closeSync(tile.fileDescriptor));
    },
  };
}
