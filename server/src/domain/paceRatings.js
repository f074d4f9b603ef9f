import { round, sum } from 'es-toolkit';
import { getAttendance } from './rideDay.js';
import { isOrganiser } from './rideRoles.js';

export const PACE_RATINGS = ['slower', 'as_advertised', 'faster'];

// A total that changed with each rating would show the organiser what the latest rider answered.
const PUBLISHED_BATCH_SIZE = 5;
const EMPTY_TOTALS = {
  receivedCounts: Object.fromEntries(PACE_RATINGS.map(rating => [rating, 0])),
  publishedCounts: null,
};

function countRatings(counts) {
  return sum(Object.values(counts));
}

/** Returns the error code that refuses the rider's rating of a finished ride, or null. */
export function getPaceRatingRefusalCode({ ride, userId, answers }) {
  if (isOrganiser(ride, userId) || getAttendance(answers) === 'absent') {
    return 'CANNOT_RATE_PACE';
  }
  return answers.hasRatedPace ? 'PACE_ALREADY_RATED' : null;
}

/** `totals` is null before an organiser's first rating. */
export function addPaceRating(totals, rating) {
  const { receivedCounts: previousCounts, publishedCounts } = totals ?? EMPTY_TOTALS;
  const receivedCounts = { ...previousCounts, [rating]: previousCounts[rating] + 1 };
  const isBatchComplete = countRatings(receivedCounts) % PUBLISHED_BATCH_SIZE === 0;
  return { receivedCounts, publishedCounts: isBatchComplete ? receivedCounts : publishedCounts };
}

export function computeAsAdvertisedShare(counts) {
  return round(counts.as_advertised / countRatings(counts), 1);
}
