import { pick } from 'es-toolkit';

const SUMMARY_FIELDS = [
  'id',
  'kind',
  'month',
  'metric',
  'target',
  'points',
  'difficulty',
  'routeId',
  'cover',
];
const TEXT_FIELDS = ['title', 'titleJa', 'routeName', 'routeNameJa'];
const ADMIN_FIELDS = ['basePoints', 'repeatsMonthly', 'awardCount', 'isAwardCountCapped'];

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
    ...pick(challenge, [...SUMMARY_FIELDS, ...TEXT_FIELDS, ...ADMIN_FIELDS]),
    isFrozen: challenge.awardCount > 0,
  };
}
