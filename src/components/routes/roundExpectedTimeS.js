const STEP_S = 5 * 60;

/** Rounds to 5 minutes, because a forecast is not accurate to the minute. */
export function roundExpectedTimeS({ movingTimeS }) {
  return Math.max(1, Math.round(movingTimeS / STEP_S)) * STEP_S;
}
