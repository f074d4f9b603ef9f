import { v4 as generateUuid } from 'uuid';

/**
 * Keeps the key of an unconfirmed write, so that sending the same write again cannot apply it twice.
 * Any other write of the same `tag` replaces it: after Join and Leave, the next Join is a new write
 * and must not get the first one's stored response.
 */
export function createIdempotencyKeyRegistry() {
  const writesByTag = new Map();

  return {
    getKey({ tag, method, url, params, body }) {
      const fingerprint = JSON.stringify([method, url, params, body]);
      if (writesByTag.get(tag)?.fingerprint !== fingerprint) {
        writesByTag.set(tag, { fingerprint, key: generateUuid() });
      }
      return writesByTag.get(tag).key;
    },

    releaseKey(tag) {
      writesByTag.delete(tag);
    },
  };
}
