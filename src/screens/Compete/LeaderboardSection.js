export function LeaderboardSection() {
  return null;
}
