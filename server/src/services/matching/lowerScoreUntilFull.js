import { MAX_SCORE } from '../../domain/fitBounds.js';

// 86 is the lowest score that needs a preferred day, which narrows the index range.
const SCORE_STEPS = [99, 97, 93, 86, 75, 60, 0];

/**
 * Resolves to the `rowCount` best rows whose `fitScore` is `minScore` to `maxScore`. It calls
 * `listRows({minScore, maxScore, rowCount})` down to each of `SCORE_STEPS` until it has enough,
 * or until `isSufficient(rows)`.
 */
export async function lowerScoreUntilFull({
  minScore = 0,
  maxScore = MAX_SCORE,
  rowCount,
  listRows,
  isSufficient = () => false,
}) {
  const rows = [];
  let upperScore = maxScore;
  while (rows.length < rowCount && upperScore >= minScore && !isSufficient(rows)) {
    const rangeMinScore = SCORE_STEPS.find(score => score <= upperScore);
    const lowerScore = Math.max(minScore, rangeMinScore);
    const range = { minScore: lowerScore, maxScore: upperScore, rowCount: rowCount - rows.length };
    rows.push(...(await listRows(range)));
    upperScore = lowerScore - 1;
  }
  return rows;
}
