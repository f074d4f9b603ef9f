import { appendFileSync, closeSync, openSync } from 'node:fs';
import { bisectRight } from 'd3-array';
import { StartupError } from '../../StartupError.js';
import { createPageReader, PAGE_BYTE_COUNT } from '../pageReader.js';
import { toCoordinateUnits, toDegrees } from '../roads/roadTile.js';

// A record is a float64 id, an int32 latitude and an int32 longitude.
const RECORD_BYTE_COUNT = 16;
const LAT_OFFSET = 8;
const LON_OFFSET = 12;
const RECORDS_PER_PAGE = PAGE_BYTE_COUNT / RECORD_BYTE_COUNT;

function searchPage(page, recordCount, id) {
  let lowIndex = 0;
  let highIndex = recordCount - 1;
  while (lowIndex <= highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const offset = index * RECORD_BYTE_COUNT;
    const recordId = page.readDoubleLE(offset);
    if (recordId === id) {
      return {
        lat: toDegrees(page.readInt32LE(offset + LAT_OFFSET)),
        lon: toDegrees(page.readInt32LE(offset + LON_OFFSET)),
      };
    }
    if (recordId < id) {
      lowIndex = index + 1;
    } else {
      highIndex = index - 1;
    }
  }
  return null;
}

/**
 * Maps element ids to positions in a file, since a country has hundreds of millions of nodes.
 * Ids are added in ascending order, so memory holds only the first id of each page.
 */
export class PositionStore {
  #fileDescriptor;
  #readPage;
  #firstIdByPage = [];
  #lastId = -Infinity;
  #lastPage = Buffer.alloc(PAGE_BYTE_COUNT);
  #lastPageRecordCount = 0;

  constructor(filePath) {
    this.#fileDescriptor = openSync(filePath, 'a+');
    this.#readPage = createPageReader(this.#fileDescriptor);
  }

  addPosition(id, { lat, lon }) {
    if (id <= this.#lastId) {
      throw new StartupError(
        `Element id ${id} follows id ${this.#lastId}: sort the file with osmium sort.`,
      );
    }
    if (this.#lastPageRecordCount === RECORDS_PER_PAGE) {
      appendFileSync(this.#fileDescriptor, this.#lastPage);
      this.#lastPageRecordCount = 0;
    }
    if (this.#lastPageRecordCount === 0) {
      this.#firstIdByPage.push(id);
    }
    const offset = this.#lastPageRecordCount * RECORD_BYTE_COUNT;
    this.#lastPage.writeDoubleLE(id, offset);
    this.#lastPage.writeInt32LE(toCoordinateUnits(lat), offset + LAT_OFFSET);
    this.#lastPage.writeInt32LE(toCoordinateUnits(lon), offset + LON_OFFSET);
    this.#lastPageRecordCount += 1;
    this.#lastId = id;
  }

  /** Returns `{lat, lon}`, or null for an id that was not added. */
  findPosition(id) {
    const pageIndex = bisectRight(this.#firstIdByPage, id) - 1;
    if (pageIndex < 0) {
      return null;
    }
    return pageIndex === this.#firstIdByPage.length - 1
      ? searchPage(this.#lastPage, this.#lastPageRecordCount, id)
      : searchPage(this.#readPage(pageIndex), RECORDS_PER_PAGE, id);
  }

  close() {
    closeSync(this.#fileDescriptor);
  }
}
