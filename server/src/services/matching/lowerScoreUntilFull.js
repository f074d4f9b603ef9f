import { MAX_SCORE } from '../../domain/fitBounds.js';

// Aiming at twice the rows that are needed makes a further query rare.
const TARGET_ROW_FACTOR = 2;
const EMPTY_RESULT_ROW_ESTIMATE = 0.25;

/**
 * Resolves to the `rowCount` best rows that score `minScore`, by calling `listRows(threshold)` with
 * a threshold that starts just under `maxScore` and falls until the result is full.
 */
export async function lowerScoreUntilFull({ minScore, maxScore = MAX_SCORE, rowCount, listRows }) {
  let scoreMargin = 1.5;
  for (;;) {
    const threshold = Math.max(minScore, Math.ceil(Math.min(maxScore, MAX_SCORE) - scoreMargin));
    const rows = await listRows(threshold);
    if (rows.length >= rowCount || threshold === minScore) {
      return rows;
    }
    // The margin widens the ranges of both pace and distance, so rows grow with its square.
    scoreMargin *= Math.sqrt(
      (TARGET_ROW_FACTOR * rowCount) / (rows.length || EMPTY_RESULT_ROW_ESTIMATE),
    );
  }
}
