import { HttpError } from '../HttpError.js';

// Parsed, 10 MiB of empty objects or short keys takes hundreds of megabytes. These counts admit the
// largest route, which has the most objects and keys, and the largest recording.
const MAX_COUNTS_BY_CHARACTER = { '{': 110_000, '[': 110_000, ':': 550_000, ',': 1_300_000 };

/** Refuses a body with too many values before it is parsed. */
export function assertBodyComplexity(bytes) {
  const countsByByte = new Uint32Array(256);
  for (let index = 0; index < bytes.length; index += 1) {
    countsByByte[bytes[index]] += 1;
  }
  for (const [character, maxCount] of Object.entries(MAX_COUNTS_BY_CHARACTER)) {
    if (countsByByte[character.charCodeAt(0)] > maxCount) {
      throw new HttpError(413, 'BODY_TOO_LARGE');
    }
  }
}
