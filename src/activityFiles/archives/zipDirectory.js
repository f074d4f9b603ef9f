// fflate reads a ZIP only whole or from its first byte on, and the libraries that read one at
// random need Web Streams or Node. So the central directory is read here, and fflate inflates.
// The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
import { strFromU8 } from 'fflate';
import { ActivityFileError } from '../ActivityFileError.js';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_SIZE_BYTES = 22;
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 'PK\x06\x07';
const ZIP64_LOCATOR_SIZE_BYTES = 20;
const ZIP64_END_RECORD_SIZE_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_SIZE_BYTES = 46;

/**
 * @typedef {object} ZipLocation A ZIP is a whole file, or a range of the ZIP that stores it.
 * @property {string} uri
 * @property {number} offset
 * @property {number} sizeBytes
 */

/**
 * @typedef {object} ZipEntry
 * @property {ZipLocation} zip
 * @property {string} rawPath One character for each byte, because tools differ in their encoding.
 * @property {boolean} isEncrypted
 * @property {number} compressionMethod
 * @property {number} dosModifiedTime Increases with the modification time.
 * @property {number} crc
 * @property {number} compressedSizeBytes
 * @property {number} sizeBytes
 * @property {number} headerOffset
 */

export function assertIntact(isIntact) {
  if (!isIntact) {
    throw new ActivityFileError('DAMAGED_ARCHIVE');
  }
}

export async function readZipRange(zip, { offset, length }, fileSystem) {
  assertIntact(offset + length <= zip.sizeBytes);
  return fileSystem.readRange({ uri: zip.uri, offset: zip.offset + offset, length });
}

/** Reads a little-endian unsigned integer. */
export function readUint(bytes, offset, sizeBytes) {
  assertIntact(offset + sizeBytes <= bytes.length);
  let value = 0;
  for (let index = offset + sizeBytes - 1; index >= offset; index -= 1) {
    value = value * 256 + bytes[index];
  }
  return value;
}

/** @returns {Promise<{entryCount: number, offset: number, length: number}>} */
export async function locateDirectory(zip, fileSystem) {
  const length = Math.min(
    zip.sizeBytes,
    ZIP64_LOCATOR_SIZE_BYTES + END_RECORD_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES,
  );
  const tail = await readZipRange(zip, { offset: zip.sizeBytes - length, length }, fileSystem);
  const tailText = strFromU8(tail, true);
  const recordOffset = tailText.lastIndexOf(END_RECORD_SIGNATURE, length - END_RECORD_SIZE_BYTES);
  assertIntact(recordOffset >= 0);

  const locatorOffset = recordOffset - ZIP64_LOCATOR_SIZE_BYTES;
  if (!tailText.startsWith(ZIP64_LOCATOR_SIGNATURE, locatorOffset)) {
    return {
      entryCount: readUint(tail, recordOffset + 10, 2),
      length: readUint(tail, recordOffset + 12, 4),
      offset: readUint(tail, recordOffset + 16, 4),
    };
  }
  const zip64Record = await readZipRange(
    zip,
    { offset: readUint(tail, locatorOffset + 8, 8), length: ZIP64_END_RECORD_SIZE_BYTES },
    fileSystem,
  );
  return {
    entryCount: readUint(zip64Record, 32, 8),
    length: readUint(zip64Record, 40, 8),
    offset: readUint(zip64Record, 48, 8),
  };
}

/** @returns {Promise<ZipEntry[]>} */
export async function readDirectory(zip, directory, fileSystem) {
  const bytes = await readZipRange(zip, directory, fileSystem);
  const entries = [];
  let offset = 0;
  while (entries.length < directory.entryCount) {
    assertIntact(readUint(bytes, offset, 4) === ENTRY_SIGNATURE);
    const pathOffset = offset + ENTRY_HEADER_SIZE_BYTES;
    const extraOffset = pathOffset + readUint(bytes, offset + 28, 2);
    const commentOffset = extraOffset + readUint(bytes, offset + 30, 2);
    const entry = {
      zip,
      // Windows PowerShell writes backslashes.
      rawPath: strFromU8(bytes.subarray(pathOffset, extraOffset), true).replaceAll('\\', '/'),
      isEncrypted: readUint(bytes, offset + 8, 2) % 2 === 1,
      compressionMethod: readUint(bytes, offset + 10, 2),
      dosModifiedTime: readUint(bytes, offset + 12, 4),
      crc: readUint(bytes, offset + 16, 4),
      compressedSizeBytes: readUint(bytes, offset + 20, 4),
      sizeBytes: readUint(bytes, offset + 24, 4),
      headerOffset: readUint(bytes, offset + 42, 4),
    };
    entries.push(applyZip64Values(entry, bytes.subarray(extraOffset, commentOffset)));
    offset = commentOffset + readUint(bytes, offset + 32, 2);
  }
  return entries;
}

/** The ZIP64 extra field holds, in this order, those values that the header has no room for. */
function applyZip64Values(entry, extraFields) {
  const values = ['sizeBytes', 'compressedSizeBytes', 'headerOffset']
    .filter(name => entry[name] === ZIP64_PLACEHOLDER)
    .map((name, index) => [name, readUint(findZip64Field(extraFields), index * 8, 8)]);
  return { ...entry, ...Object.fromEntries(values) };
}

function findZip64Field(extraFields) {
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + 4);
}
