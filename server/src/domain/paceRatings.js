import { round, sum } from 'es-toolkit';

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
