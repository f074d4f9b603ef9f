/** Counts Unicode code points, as the server does. `text.length` counts most emoji twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}
