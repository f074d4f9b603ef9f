import { ActivityFileError } from './ActivityFileError.js';
import { concatenateBytes } from './concatenateBytes.js';

// A FIT file is a header, messages and a CRC. A definition message gives the fields of the later
// data messages of its local type.
const DATA_SIZE_OFFSET = 4;
// fit-file-parser does not check the CRC by default.
const EMPTY_CRC = new Uint8Array(2);

// The bits of a message's first byte.
const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const LOCAL_TYPE_MASK = 0x0f;

const FIELD_LIST_OFFSET = 5;
const FIELD_DEFINITION_SIZE_BYTES = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

const MIN_SLICE_SIZE_BYTES = 8 * 1024;

/**
 * Splits a FIT file into small FIT files, because fit-file-parser decodes its whole input without
 * yielding. Each slice starts with the definitions that are in force at that offset.
 * @returns {Generator<{sliceBytes: Uint8Array, offset: number}>}
 */
export function* splitFitFile(bytes) {
  const header = bytes.subarray(0, bytes[0]);
  const dataSizeBytes = createDataView(bytes).getUint32(DATA_SIZE_OFFSET, true);
  const messages = bytes.subarray(header.length, header.length + dataSizeBytes);
  if (![12, 14].includes(header.length) || messages.length < dataSizeBytes) {
    throw new ActivityFileError('MALFORMED_FILE');
  }

  const definitionsByType = new Map();
  let offset = 0;
  while (offset < messages.length) {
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
  while (offset < messages.length && !(messages[offset] & COMPRESSED_TIMESTAMP_FLAG)) {
    const localType = messages[offset] & LOCAL_TYPE_MASK;
    const definition = definitionsByType.get(localType);
    if (messages[offset] & DEFINITION_FLAG) {
      const newDefinition = readDefinition(messages.subarray(offset));
      definitionsByType.set(localType, newDefinition);
      offset += newDefinition.bytes.length;
    } else if (!definition) {
      throw new ActivityFileError('MALFORMED_FILE');
    } else if (definition.hasTimestamp && offset - startOffset >= MIN_SLICE_SIZE_BYTES) {
      return offset;
    } else {
      offset += definition.messageSizeBytes;
    }
  }
  // A compressed timestamp depends on the messages before it, so the rest of the file stays whole.
  return messages.length;
}

function readDefinition(bytes) {
  const standard = readFieldList(bytes, FIELD_LIST_OFFSET);
  const developer =
    bytes[0] & DEVELOPER_FIELDS_FLAG ? readFieldList(bytes, standard.endOffset) : null;
  const fields = [...standard.fields, ...(developer?.fields ?? [])];
  return {
    bytes: bytes.subarray(0, (developer ?? standard).endOffset),
    hasTimestamp: standard.fields.some(field => field.number === TIMESTAMP_FIELD_NUMBER),
    messageSizeBytes: fields.reduce((sizeBytes, field) => sizeBytes + field.sizeBytes, 1),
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
