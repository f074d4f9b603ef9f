/**
 * Resolves to the results of `count` calls of `callback(index)`, made one after another. On a slow
 * machine, hundreds of concurrent calls would exceed the connection pool's timeout.
 */
export async function repeatSequentially(count, callback) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await callback(index));
  }
  return results;
}
