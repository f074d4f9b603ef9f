import { deleteBlocksOfRider } from '../../repositories/blockRepository.js';
import { deleteFriendshipsOfRider } from '../../repositories/friendshipRepository.js';
import { deleteNotifications } from '../../repositories/notificationRepository.js';
import { anonymizeReporter, deleteReportsOfAuthor } from '../../repositories/reportRepository.js';

/**
 * Deletes a closing account's friendships, its blocks and the reports about it. The reports that it
 * made stay for the curators, without reporter or comment. The profile must be locked.
 */
export async function eraseRiderRelationships(transaction, userId) {
  for (const { id: subjectId } of await deleteFriendshipsOfRider(transaction, userId)) {
    await deleteNotifications(transaction, { subjectId });
  }
  await deleteBlocksOfRider(transaction, userId);
  await deleteReportsOfAuthor(transaction, userId);
  await anonymizeReporter(transaction, userId);
}
