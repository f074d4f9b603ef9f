import { uniq } from 'es-toolkit';
import { enqueueJob } from '../../database/jobQueue.js';
import { listCellIds } from '../../domain/lineCells.js';
import {
  listRecordingsWithoutCellIds,
  listRoutesWithoutCellIds,
  setMissingActivityCellIds,
  setMissingRouteCellIds,
} from '../../repositories/cellIdRepository.js';
import { lockProfiles } from '../../repositories/profileRepository.js';
import { refreshFitnessProfiles } from '../activities/refreshFitnessProfiles.js';

// A migration queues these jobs for the rows that were stored without cell ids.
// Each fills one batch and queues the next.

const BATCH_ROW_COUNT = 100;
const MIN_UUID = '00000000-0000-0000-0000-000000000000';

export async function fillRouteCellIds(transaction, { minId = MIN_UUID, now }) {
  const routes = await listRoutesWithoutCellIds(transaction, { minId, rowCount: BATCH_ROW_COUNT });
  for (const { id, polyline } of routes) {
    await setMissingRouteCellIds(transaction, { id, cellIds: listCellIds([polyline]) });
  }
  if (routes.length === BATCH_ROW_COUNT) {
    const payload = { minId: routes.at(-1).id };
    await enqueueJob(transaction, { name: 'fillRouteCellIds', payload, runAt: now });
  }
}

export async function fillActivityCellIds(transaction, { minOwnerId = MIN_UUID, now }) {
  const recordings = await listRecordingsWithoutCellIds(transaction, {
    minOwnerId,
    rowCount: BATCH_ROW_COUNT,
  });
  const userIds = uniq(recordings.map(recording => recording.ownerId));
  await lockProfiles(transaction, userIds);
  for (const { id, riddenPolylines } of recordings) {
    await setMissingActivityCellIds(transaction, { id, cellIds: listCellIds(riddenPolylines) });
  }
  await refreshFitnessProfiles(transaction, { userIds, now });
  if (recordings.length === BATCH_ROW_COUNT) {
    const payload = { minOwnerId: userIds.at(-1) };
    await enqueueJob(transaction, { name: 'fillActivityCellIds', payload, runAt: now });
  }
}
