/** Resolves to the titles, in order, on the first page of a list of rides or notifications. */
export async function listTitles(rider, path, query) {
  const response = await rider.get(path, query);
  return response.body.items.map(item => item.title);
}
