/** The display names in the list at `path`, as `rider` reads it. */
export async function listNames(rider, path) {
  const response = await rider.get(path);
  return response.body.items.map(item => item.displayName);
}

export function searchNames(rider, query) {
  return listNames(rider, `/v1/riders?query=${encodeURIComponent(query)}`);
}
