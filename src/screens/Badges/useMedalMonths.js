import { selectClosestChallenges } from '../../components/challenges/challengeProgress';
import { api } from '../../data/api';
import { useChallenges } from '../../data/useChallenges';
import { usePagedQuery } from '../../data/usePagedQuery';

function compareNewestFirst(first, second) {
  return Date.parse(second.progress.completedAt) - Date.parse(first.progress.completedAt);
}

/**
 * The paged query of badges, with items of `{month, challenges}`, latest month first. The current
 * month's unearned challenges follow its badges.
 */
export function useMedalMonths() {
  const badgeQuery = usePagedQuery(api.endpoints.listBadges);
  const challengeQuery = useChallenges();

  const badges = [...badgeQuery.items].sort(compareNewestFirst);
  // The two reads can differ in age, so a badge can also be listed as unearned.
  const unearnedChallenges = selectClosestChallenges(challengeQuery.items, Infinity).filter(
    challenge => !badges.some(badge => badge.id === challenge.id),
  );
  const challenges = badgeQuery.firstPage ? [...badges, ...unearnedChallenges] : [];
  const months = [...new Set(challenges.map(challenge => challenge.month))].sort().reverse();

  return {
    ...badgeQuery,
    items: months.map(month => ({
      month,
      challenges: challenges.filter(challenge => challenge.month === month),
    })),
    badges,
    isLoading: badgeQuery.isLoading || challengeQuery.isLoading,
    refetch: () => Promise.all([badgeQuery.refetch(), challengeQuery.refetch()]),
  };
}
