// One run of bench.mjs: decodes a file once and prints the time and the growth of peak memory.
import { readFileSync } from 'node:fs';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { decodeActivityFile } from '../../src/activityFiles/decodeActivityFile.js';

/** Each decoder returns the number of points that it read. */
const DECODERS = {
  async ashinami(bytes) {
    const { segments } = await decodeActivityFile(bytes);
    return segments[0].latDeltas.length;
  },
  togeojson(bytes) {
    const { features } = gpx(new DOMParser().parseFromString(bytes.toString(), 'text/xml'));
    return features[0].geometry.coordinates.length;
  },
};

const [decoderName, filePath] = process.argv.slice(2);
const fileBytes = readFileSync(filePath);
const initialMemoryKb = process.memoryUsage.rss() / 1024;
const startedAtMs = performance.now();
const pointCount = await DECODERS[decoderName](fileBytes);
const timeMs = Math.round(performance.now() - startedAtMs);
const memoryMb = Math.round((process.resourceUsage().maxRSS - initialMemoryKb) / 1024);
console.log(JSON.stringify({ pointCount, timeMs, memoryMb }));
