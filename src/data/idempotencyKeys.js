import { v4 as generateUuid } from 'uuid';

/**
 * Remembers the key of each write whose outcome is unknown, so that sending the same write again,
 * through Retry or its own button, cannot apply it twice.
 */
export function createIdempotencyKeyRegistry() {
  let unconfirmedWrites = [];

  return {
    getKey({ tag, method, url, params, body }) {
      const fingerprint = JSON.stringify([method, url, params, body]);
      const earlierWrite = unconfirmedWrites.find(write => write.fingerprint === fingerprint);
      if (earlierWrite) {
        return earlierWrite.key;
      }
      const key = generateUuid();
      unconfirmedWrites.push({ tag, fingerprint, key });
      return key;
    },

    /**
     * Releases every key of `tag`, not only the confirmed write's. After an unconfirmed Join and a
     * confirmed Leave, the next Join is a new write and must not replay the first one's result.
     */
    releaseKeys(tag) {
      unconfirmedWrites = unconfirmedWrites.filter(write => write.tag !== tag);
    },
  };
}
