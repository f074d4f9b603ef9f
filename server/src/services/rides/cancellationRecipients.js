import { union, without } from 'es-toolkit';
import { listActiveParticipantIds } from '../../repositories/rideParticipantRepository.js';
import { listRegulars } from '../../repositories/rideSeriesRepository.js';
import { listWaitingRiderIds } from '../../repositories/seatAlertRepository.js';

/** The joined, invited and waiting riders, other than the organiser. */
export async function listCancellationRecipientIds(database, ride) {
  const participantIds = await listActiveParticipantIds(database, ride.id);
  const waitingIds = await listWaitingRiderIds(database, ride);
  return without(union(participantIds, waitingIds), ride.organiserId);
}

/** For each scope of a cancellation, the number of riders that it notifies. */
export async function countCancellationRecipients(database, ride) {
  const { seriesId, organiserId } = ride;
  const recipientIds = await listCancellationRecipientIds(database, ride);
  const regulars = seriesId ? await listRegulars(database, { id: seriesId, organiserId }) : [];
  const regularIds = regulars.map(regular => regular.userId);
  return { ride: recipientIds.length, series: union(recipientIds, regularIds).length };
}
