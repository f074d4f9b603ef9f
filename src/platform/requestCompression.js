export const requestCompression = {
  /**
   * Returns the body to send with `Content-Encoding: gzip`. React Native compresses a string body
   * natively, and Android drops that header from a binary one, so `text` must stay a string.
   */
  prepareGzipBody: text => text,
};
