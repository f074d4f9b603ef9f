import { computeAsAdvertisedShare } from '../../domain/paceRatings.js';
import { findPublishedTotals } from '../../repositories/organiserRepository.js';

/** What every rider may see of an organiser's past rides. */
export async function getOrganiserRecord(database, { organiserId, now }) {
  const { ledRideCount, paceRatingCounts } = await findPublishedTotals(database, {
    organiserId,
    now,
  });
  return {
    ledRideCount,
    asAdvertisedShare: paceRatingCounts && computeAsAdvertisedShare(paceRatingCounts),
  };
}
