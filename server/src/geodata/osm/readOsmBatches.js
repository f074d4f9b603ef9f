import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { StartupError } from '../../StartupError.js';

/**
 * Yields `{elements, readByteCount}` for each block of an `.osm.pbf` file. The parser is written
 * to directly, because it throws on malformed input, which a pipe would leave uncaught.
 */
export async function* readOsmBatches(filePath) {
  const fileStream = createReadStream(filePath);
  const parser = new OSMTransform();
  let hasHeader = false;
  try {
    for await (const chunk of fileStream) {
      parser.write(chunk);
      for (let elements = parser.read(); elements; elements = parser.read()) {
        hasHeader = true;
        yield { elements, readByteCount: fileStream.bytesRead };
      }
      if (!hasHeader) {
        throw new Error('the header block is missing');
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new StartupError(`${filePath} is not a complete .osm.pbf file (${error.message}).`);
  }
}
