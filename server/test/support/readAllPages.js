export async function readAllPages(rider, path, query) {
  const { items, nextCursor } = (await rider.get(path, query)).body;
  if (nextCursor === null) {
    return items;
  }
  return [...items, ...(await readAllPages(rider, path, { ...query, cursor: nextCursor }))];
}
