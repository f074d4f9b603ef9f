export function getProgressFraction({ progress, target }) {
  return Math.min(1, progress.value / target);
}

/** The `count` unfinished challenges that are closest to their targets. */
export function selectClosestChallenges(challenges, count) {
  return challenges
    .filter(challenge => !challenge.progress.completedAt)
    .sort((first, second) => getProgressFraction(second) - getProgressFraction(first))
    .slice(0, count);
}
