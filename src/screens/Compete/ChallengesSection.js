export function ChallengesSection() {
  return null;
}
