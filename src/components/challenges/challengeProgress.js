export function getProgressFraction({ progress, target }) {
  return Math.min(1, progress.value / target);
}

/** The `count` unfinished challenges closest to their targets. A tie goes to the lower reward. */
export function selectClosestChallenges(challenges, count) {
  return challenges
    .filter(challenge => !challenge.progress.completedAt)
    .sort(
      (first, second) =>
        getProgressFraction(second) - getProgressFraction(first) || first.points - second.points,
    )
    .slice(0, count);
}
