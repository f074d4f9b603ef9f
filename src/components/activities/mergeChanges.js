/** Keeps the last of the `changes` that share a value of `idField`, with the first `previousValue`. */
export function mergeChanges(changes, idField) {
  const changesById = new Map();
  for (const change of changes) {
    const { previousValue } = changesById.get(change[idField]) ?? change;
    changesById.set(change[idField], { ...change, previousValue });
  }
  return [...changesById.values()];
}
