import { strFromU8 } from 'fflate';
import { concatenateBytes } from './concatenateBytes.js';

// A FIT file is a header, messages and a CRC. A definition message gives the fields of the later
// data messages of its local type.
const HEADER_SIZES_BYTES = [12, 14];
const DATA_SIZE_OFFSET = 4;
// fit-file-parser does not check the CRC by default.
const EMPTY_CRC = new Uint8Array(2);

// The bits of a message's first byte.
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;
const COMPRESSED_LOCAL_TYPE_MASK = 0x60;
const COMPRESSED_LOCAL_TYPE_SHIFT = 5;

const BYTE_ORDER_OFFSET = 2;
const BYTE_ORDERS = [0, 1];
const FIELD_LIST_OFFSET = 5;
const FIELD_DEFINITION_SIZE_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

const MIN_SLICE_SIZE_BYTES = 8 * 1024;

export function isFit(bytes) {
  return HEADER_SIZES_BYTES.includes(bytes[0]) && strFromU8(bytes.subarray(8, 12), true) === '.FIT';
}

/**
 * Splits `bytes` into the FIT files that are chained in it, without their CRCs. An unfinished file
 * declares a size of 0, or more than it holds, and runs to the end.
 * @returns {Generator<{fileBytes: Uint8Array, fileOffset: number}>}
 */
export function* splitFitChain(bytes) {
  let remainingBytes = bytes;
  while (isFit(remainingBytes)) {
    const dataSizeBytes = createDataView(remainingBytes).getUint32(DATA_SIZE_OFFSET, true);
    const endOffset = dataSizeBytes > 0 ? remainingBytes[0] + dataSizeBytes : remainingBytes.length;
    yield {
      fileBytes: remainingBytes.subarray(0, endOffset),
      fileOffset: bytes.length - remainingBytes.length,
    };
    remainingBytes = remainingBytes.subarray(endOffset + EMPTY_CRC.length);
  }
}

/**
 * Splits one file of `splitFitChain` into small FIT files, because fit-file-parser decodes its whole
 * input without yielding. Each slice starts with the definitions that are in force at that offset,
 * and the last one ends before the first message that is incomplete or invalid.
 * @returns {Generator<{sliceBytes: Uint8Array, offset: number}>}
 */
export function* splitFitFile(fileBytes) {
  const header = fileBytes.subarray(0, fileBytes[0]);
  const messages = fileBytes.subarray(header.length);
  const definitionsByType = new Map();
  let offset = 0;
  while (readMessage(messages, offset, definitionsByType)) {
    const definitions = [...definitionsByType.values()].map(definition => definition.bytes);
    const endOffset = scanSlice(messages, offset, definitionsByType);
    const sliceMessages = concatenateBytes([...definitions, messages.subarray(offset, endOffset)]);
    const sliceBytes = concatenateBytes([header, sliceMessages, EMPTY_CRC]);
    createDataView(sliceBytes).setUint32(DATA_SIZE_OFFSET, sliceMessages.length, true);
    yield { sliceBytes, offset };
    offset = endOffset;
  }
}

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns the end offset of the slice at `startOffset`, and records the slice's definitions. */
function scanSlice(messages, startOffset, definitionsByType) {
  let offset = startOffset;
  let message = readMessage(messages, offset, definitionsByType);
  // The next slice starts at a full timestamp, because compressed ones count from the last one.
  while (message && !(message.hasTimestamp && offset - startOffset >= MIN_SLICE_SIZE_BYTES)) {
    if (message.definition) {
      definitionsByType.set(messages[offset] & LOCAL_TYPE_MASK, message.definition);
    }
    offset += message.sizeBytes;
    message = readMessage(messages, offset, definitionsByType);
  }
  return offset;
}

/** `{sizeBytes, hasTimestamp, definition}` of the message at `offset`; null unless it is intact. */
function readMessage(messages, offset, definitionsByType) {
  const flags = messages[offset];
  let message = null;
  if (flags & COMPRESSED_TIMESTAMP_FLAG) {
    const localType = (flags & COMPRESSED_LOCAL_TYPE_MASK) >> COMPRESSED_LOCAL_TYPE_SHIFT;
    message = definitionsByType.get(localType)?.compressedMessage;
  } else if (flags & DEFINITION_FLAG) {
    message = readDefinitionMessage(messages.subarray(offset));
  } else if (!(flags & DEVELOPER_FIELDS_FLAG)) {
    message = definitionsByType.get(flags & LOCAL_TYPE_MASK)?.dataMessage;
  }
  return message && offset + message.sizeBytes <= messages.length ? message : null;
}

function readDefinitionMessage(bytes) {
  if (!BYTE_ORDERS.includes(bytes[BYTE_ORDER_OFFSET])) {
    return null;
  }
  const standard = readFieldList(bytes, FIELD_LIST_OFFSET);
  const developer =
    bytes[0] & DEVELOPER_FIELDS_FLAG ? readFieldList(bytes, standard.endOffset) : null;
  const { endOffset } = developer ?? standard;
  const fields = [...standard.fields, ...(developer?.fields ?? [])];
  const sizeBytes = fields.reduce((sum, field) => sum + field.sizeBytes, 1);
  const timestampIndex = standard.fields.findIndex(
    field => field.number === TIMESTAMP_FIELD_NUMBER,
  );
  // fit-file-parser takes a compressed timestamp to stand in for a leading timestamp field.
  const omittedSizeBytes = timestampIndex === 0 ? fields[0].sizeBytes : 0;
  return {
    sizeBytes: endOffset,
    definition: {
      bytes: bytes.subarray(0, endOffset),
      dataMessage: { sizeBytes, hasTimestamp: timestampIndex >= 0 },
      compressedMessage: { sizeBytes: sizeBytes - omittedSizeBytes },
    },
  };
}

/** A field list is a count, then the number, size and type of each field. */
function readFieldList(bytes, offset) {
  const getFieldOffset = index => offset + 1 + index * FIELD_DEFINITION_SIZE_BYTES;
  const fields = Array.from({ length: bytes[offset] }, (_, index) => ({
    number: bytes[getFieldOffset(index)],
    sizeBytes: bytes[getFieldOffset(index) + 1],
  }));
  return { fields, endOffset: getFieldOffset(fields.length) };
}
