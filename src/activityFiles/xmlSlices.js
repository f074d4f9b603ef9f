import { XMLParser } from 'fast-xml-parser';
import { strFromU8 } from 'fflate';
import { ActivityFileError, runDecoder } from './ActivityFileError.js';
import { forEachChunk } from './forEachChunk.js';
import { visitElements } from './xmlNodes.js';

const CHUNK_SIZE_BYTES = 32 * 1024;
// Text without a point element cannot be sliced, and a longer slice would block the UI thread.
const MAX_SLICE_LENGTH = 2 * 1024 * 1024;

// Extensions and comments. The length bounds keep the search linear when their ends are missing.
const UNUSED_MARKUP_PATTERN = /<(?:[Ee]xtensions>[^]{0,1000}?<\/[Ee]xtensions|!--[^]{0,1000}?--)>/g;

const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  jPath: false,
};

export function hasRootElement(bytes, rootName) {
  return createStartTagPattern([rootName]).test(decodeText(bytes.subarray(0, CHUNK_SIZE_BYTES)));
}

/**
 * Parses a document in slices, each cut just before a point element. fast-xml-parser accepts the
 * unbalanced tags that this leaves: every element is reported once, in the slice where it starts.
 * @param {Uint8Array} bytes
 * @param {object} options Also takes the `signal` and `onProgress` of `createCheckpoint`.
 * @param {string} options.rootName
 * @param {string[]} options.containerNames
 * @param {string[]} options.pointNames The content of these elements is left as one text node.
 * @param {Function} handleElement See `visitElements`.
 */
export async function parseXmlSlices(bytes, options, handleElement) {
  const { rootName, containerNames, pointNames, signal, onProgress } = options;
  assertRootIsClosed(bytes, rootName);
  // The wildcard path does not match an element at the top level of a slice.
  const stopNodes = pointNames.flatMap(name => [name, `..${name}`]);
  const parser = new XMLParser({ ...PARSER_OPTIONS, stopNodes });
  const pointPattern = createStartTagPattern(pointNames);
  const chunkOptions = { chunkSizeBytes: CHUNK_SIZE_BYTES, signal, onProgress };
  let pendingText = '';

  await forEachChunk(bytes, chunkOptions, async (chunk, isLast) => {
    const text = decodeText(chunk);
    const cutIndex = isLast ? text.length : text.search(pointPattern);
    const slice = pendingText + text.slice(0, cutIndex);
    if (isLast || (cutIndex >= 0 && !endsInsideComment(slice))) {
      pendingText = text.slice(cutIndex);
      const nodes = await runDecoder(() =>
        parser.parse(removeTagPrefixes(removeUnusedText(slice))),
      );
      visitElements(nodes, containerNames, handleElement);
    } else {
      pendingText += text;
    }
    if (pendingText.length > MAX_SLICE_LENGTH) {
      throw new ActivityFileError('MALFORMED_FILE');
    }
  });
}

// Only ASCII names and numbers are read, so Latin-1 serves UTF-8 and Shift_JIS files alike.
function decodeText(bytes) {
  return strFromU8(bytes, true);
}

function createStartTagPattern(names) {
  return new RegExp(`<(?:\\w+:)?(?:${names.join('|')})[\\s>]`);
}

// fast-xml-parser accepts a truncated document silently.
function assertRootIsClosed(bytes, rootName) {
  const endTagPattern = new RegExp(`</(?:\\w+:)?${rootName}\\s*>`);
  if (!endTagPattern.test(decodeText(bytes.subarray(-CHUNK_SIZE_BYTES)))) {
    throw new ActivityFileError('MALFORMED_FILE');
  }
}

function endsInsideComment(text) {
  return text.includes('<!--') && text.lastIndexOf('<!--') > text.lastIndexOf('-->');
}

// Sensor readings and indentation are most of a recording's text, and so of its parsing time.
function removeUnusedText(slice) {
  return slice.replace(UNUSED_MARKUP_PATTERN, '').replace(/>\s+</g, '><');
}

// The parser's own removeNSPrefix splits every name, which is slower than this one pass.
function removeTagPrefixes(slice) {
  return slice.replace(/(<\/?)[\w.-]+:/g, '$1');
}
