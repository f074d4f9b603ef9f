import { UnzipInflate, UnzipPassThrough, ZipPassThrough } from 'fflate';
import { ActivityFileError } from '../ActivityFileError.js';
import { concatenateBytes } from '../concatenateBytes.js';
import { assertFileSize } from '../fileSize.js';
import { forEachChunk } from '../forEachChunk.js';
import { assertIntact, readUint, readZipRange } from './zipDirectory.js';

const DECOMPRESSORS = [UnzipPassThrough, UnzipInflate];
const LOCAL_HEADER_SIZE_BYTES = 30;
const READ_SIZE_BYTES = 512 * 1024;
// DEFLATE expands at most about 1,000 times, so one chunk inflates to 16 MB at most.
const CHUNK_SIZE_BYTES = 16 * 1024;

export async function readEntryBytes(entry, options) {
  assertFileSize(entry.sizeBytes);
  const chunks = [];
  await extractEntry(entry, options, chunk => chunks.push(chunk));
  return concatenateBytes(chunks);
}

/**
 * A stored ZIP is read in place. A compressed one is first extracted to a temporary file.
 * @returns {Promise<import('./zipDirectory.js').ZipLocation>}
 */
export async function openNestedZip(entry, options) {
  const { zip, sizeBytes } = entry;
  if (entry.compressionMethod === UnzipPassThrough.compression && !entry.isEncrypted) {
    const dataOffset = await readDataOffset(entry, options.fileSystem);
    return { uri: zip.uri, offset: zip.offset + dataOffset, sizeBytes };
  }
  const uri = await options.fileSystem.writeImportCopy(appendBytes =>
    extractEntry(entry, options, appendBytes),
  );
  return { uri, offset: 0, sizeBytes };
}

async function readDataOffset({ zip, headerOffset }, fileSystem) {
  const range = { offset: headerOffset, length: LOCAL_HEADER_SIZE_BYTES };
  const header = await readZipRange(zip, range, fileSystem);
  const pathSizeBytes = readUint(header, 26, 2);
  const extraSizeBytes = readUint(header, 28, 2);
  return headerOffset + LOCAL_HEADER_SIZE_BYTES + pathSizeBytes + extraSizeBytes;
}

async function forEachCompressedChunk(entry, { fileSystem, signal, onProgress }, handleChunk) {
  const dataOffset = await readDataOffset(entry, fileSystem);
  for (let offset = 0; offset < entry.compressedSizeBytes; offset += READ_SIZE_BYTES) {
    onProgress?.(offset / entry.compressedSizeBytes);
    const length = Math.min(READ_SIZE_BYTES, entry.compressedSizeBytes - offset);
    const bytes = await readZipRange(
      entry.zip,
      { offset: dataOffset + offset, length },
      fileSystem,
    );
    await forEachChunk(bytes, { chunkSizeBytes: CHUNK_SIZE_BYTES, signal }, handleChunk);
  }
}

function createDecompressor({ isEncrypted, compressionMethod }) {
  if (isEncrypted) {
    throw new ActivityFileError('ENCRYPTED_ARCHIVE');
  }
  const Decompressor = DECOMPRESSORS.find(({ compression }) => compression === compressionMethod);
  if (!Decompressor) {
    throw new ActivityFileError('UNSUPPORTED_COMPRESSION');
  }
  return new Decompressor();
}

/** Passes the content of `entry` to `handleOutput` in chunks, never more than its declared size. */
async function extractEntry(entry, options, handleOutput) {
  const outputs = [];
  const decompressor = createDecompressor(entry);
  // fflate exports no CRC-32 function, but this stream reports the CRC and size of its input.
  const checksumStream = new ZipPassThrough(entry.rawPath);
  checksumStream.ondata = (_error, output) => outputs.push(output);
  decompressor.ondata = (error, output) => {
    assertIntact(!error && checksumStream.size + output.length <= entry.sizeBytes);
    checksumStream.push(output);
  };

  await forEachCompressedChunk(entry, options, async chunk => {
    decompressor.push(chunk, false);
    await handleOutput(concatenateBytes(outputs.splice(0)));
  });
  checksumStream.push(new Uint8Array(), true);
  assertIntact(checksumStream.crc >>> 0 === entry.crc);
}
