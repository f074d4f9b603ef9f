/** The size of `value` in an AsyncStorage entry. redux-persist encodes each field as JSON twice. */
export function countStoredBytes(value) {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}
