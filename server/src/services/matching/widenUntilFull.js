/**
 * Calls `listRows(step)` for each of `steps`, narrowest first, until one gives `rowCount` rows or
 * none remains. When every row outside a step sorts after every row inside it, the result equals
 * that of the widest step, and its cost follows `rowCount` and not the size of the table.
 */
export async function widenUntilFull({ steps, rowCount, listRows }) {
  let rows = [];
  for (const step of steps) {
    rows = await listRows(step);
    if (rows.length >= rowCount) {
      break;
    }
  }
  return rows;
}
