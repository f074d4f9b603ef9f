/** @param {Uint8Array[]} chunks */
export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
