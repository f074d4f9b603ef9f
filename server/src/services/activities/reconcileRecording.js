import {
  findMatchingManualEntry,
  hasSameFigures,
  isFragmentOf,
  isSameFile,
  isSameRide,
} from '../../domain/activityOverlap.js';
import { HttpError } from '../../HttpError.js';
import {
  listManualEntriesNear,
  listOverlappingRecordings,
} from '../../repositories/activityRepository.js';

/** The rider's stored recordings of the ride that `recording` holds, oldest first. */
export async function listRecordingsOfRide(transaction, recording) {
  const { ownerId: userId, startedAt, endedAt } = recording;
  const rows = await listOverlappingRecordings(transaction, { userId, startedAt, endedAt });
  return rows.filter(stored => isSameRide(recording, stored));
}

/**
 * Decides which stored activities `recording` replaces, or throws its refusal.
 * @returns {Promise<{outcome: string, replacedActivities: object[]}>}
 */
export async function reconcileRecording(
  transaction,
  { recording, storedRecordings, onManualMatch },
) {
  const wholeRecording = storedRecordings.find(stored => !isFragmentOf(recording, stored));
  if (wholeRecording) {
    if (!isSameFile(recording, wholeRecording) || hasSameFigures(recording, wholeRecording)) {
      throw new HttpError(409, 'DUPLICATE_ACTIVITY', { conflictingId: wholeRecording.id });
    }
    return { outcome: 'refreshed', replacedActivities: [wholeRecording] };
  }

  const manualEntry =
    onManualMatch === 'keep' ? null : await findManualEntry(transaction, recording);
  if (!manualEntry) {
    const outcome = storedRecordings.length > 0 ? 'replaced_fragment' : 'created';
    return { outcome, replacedActivities: storedRecordings };
  }
  if (onManualMatch === 'ask') {
    throw new HttpError(409, 'MANUAL_ENTRY_MATCH', { conflictingId: manualEntry.id });
  }
  return {
    outcome: 'replaced_manual_entry',
    replacedActivities: [manualEntry, ...storedRecordings],
  };
}

async function findManualEntry(transaction, recording) {
  const { ownerId: userId, startedAt } = recording;
  const entries = await listManualEntriesNear(transaction, { userId, startedAt });
  return findMatchingManualEntry(recording, entries);
}
