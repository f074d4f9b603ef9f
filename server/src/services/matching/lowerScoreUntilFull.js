import { MAX_SCORE } from '../../domain/fitBounds.js';

const FIRST_MIN_SCORE = 98;
// Aiming at twice the rows that are needed makes a further query rare.
const TARGET_ROW_FACTOR = 2;
// No range passes one of these, because an estimate from a few rows can be far too low a score.
const RANGE_LIMITS = [92, 80, 70, 55, 0];

/**
 * Resolves to the `rowCount` best rows whose `fitScore` is `minScore` to `maxScore`. It calls
 * `listRows({minScore, maxScore, rowCount})` for ever lower ranges of scores until it has enough.
 */
export async function lowerScoreUntilFull({ minScore, maxScore = MAX_SCORE, rowCount, listRows }) {
  const rows = [];
  let upperScore = maxScore;
  let estimatedScore = Math.min(maxScore, FIRST_MIN_SCORE);
  while (rows.length < rowCount && upperScore >= minScore) {
    const rangeLimit = RANGE_LIMITS.find(score => score <= upperScore);
    const lowerScore = Math.max(minScore, rangeLimit, estimatedScore);
    const range = { minScore: lowerScore, maxScore: upperScore, rowCount: rowCount - rows.length };
    rows.push(...(await listRows(range)));
    upperScore = lowerScore - 1;
    estimatedScore = estimateLowestScore({ rows, lowerScore, rowCount });
  }
  return rows;
}

/** A lower score widens the ranges of both pace and distance, so rows grow with the margin's square. */
function estimateLowestScore({ rows, lowerScore, rowCount }) {
  if (rows.length === 0) {
    return 0;
  }
  const topScore = rows[0].fitScore + 1;
  const growth = Math.sqrt((TARGET_ROW_FACTOR * rowCount) / rows.length);
  return Math.floor(topScore - (topScore - lowerScore) * growth);
}
