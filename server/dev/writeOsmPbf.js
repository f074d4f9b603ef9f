import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { toCoordinateUnits } from '../src/geodata/roads/roadTile.js';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const WAY_MEMBER_TYPE = 1;

const encodeDeltas = values => values.map((value, index) => value - (values[index - 1] ?? 0));

const ELEMENT_FORMATS = {
  node: {
    groupField: 1,
    writeFields(pbf, { id, lat, lon }) {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, toCoordinateUnits(lat));
      pbf.writeSVarintField(9, toCoordinateUnits(lon));
    },
  },
  way: {
    groupField: 3,
    writeFields(pbf, { id, refs }) {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, encodeDeltas(refs));
    },
  },
  relation: {
    groupField: 4,
    writeFields(pbf, { id, wayIds }) {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(8, Array(wayIds.length).fill(0));
      pbf.writePackedSVarint(9, encodeDeltas(wayIds));
      pbf.writePackedVarint(10, Array(wayIds.length).fill(WAY_MEMBER_TYPE));
    },
  },
};

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodePrimitiveBlock(elements) {
  const tagTexts = elements.flatMap(element => Object.entries(element.tags ?? {}).flat());
  const strings = [...new Set(['', ...tagTexts])];
  const indexByString = new Map(strings.map((text, index) => [text, index]));
  const getStringIndex = text => indexByString.get(text);

  function writeElement(element, pbf) {
    ELEMENT_FORMATS[element.type].writeFields(pbf, element);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringIndex));
  }

  return encodeMessage(pbf => {
    pbf.writeMessage(1, () => strings.forEach(text => pbf.writeStringField(1, text)));
    pbf.writeMessage(2, () => {
      for (const element of elements) {
        pbf.writeMessage(ELEMENT_FORMATS[element.type].groupField, writeElement, element);
      }
    });
  });
}

function encodeFileBlock(type, data) {
  const blob = encodeMessage(pbf => pbf.writeBytesField(3, deflateSync(data)));
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* encodeFile(batches) {
  const headerBlock = encodeMessage(pbf => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  yield encodeFileBlock('OSMHeader', headerBlock);
  for (const elements of batches) {
    yield encodeFileBlock('OSMData', encodePrimitiveBlock(elements));
  }
}

/**
 * Writes an extract for tests and benchmarks.
 * @param {Iterable<object[]>} batches Elements, as `{type, id, tags}` with a node's `lat` and `lon`,
 *   a way's `refs` or a relation's `wayIds`.
 */
export function writeOsmPbf(filePath, batches) {
  return writeFile(filePath, encodeFile(batches));
}
