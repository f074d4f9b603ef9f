import { pick } from 'es-toolkit';

const SUMMARY_FIELDS = ['id', 'kind', 'month', 'metric', 'target', 'points', 'routeId'];

/** Presents a challenge with the rider's progress. */
export function presentChallenge(challenge, language) {
  const { title, titleJa, routeName, routeNameJa, value, completedAt } = challenge;
  const isJapanese = language === 'ja';
  return {
    ...pick(challenge, SUMMARY_FIELDS),
    title: (isJapanese && titleJa) || title,
    routeName: (isJapanese && routeNameJa) || routeName,
    progress: { value, completedAt, awarded: completedAt !== null },
  };
}

export function presentAdminChallenge(challenge) {
  return {
    ...pick(challenge, SUMMARY_FIELDS),
    ...pick(challenge, ['title', 'titleJa', 'routeName', 'basePoints', 'difficulty', 'awardCount']),
    isAwardCountCapped: challenge.isAwardCountCapped,
    isFrozen: challenge.awardCount > 0,
  };
}
