import { translateText } from '../../i18n/translate.js';
import {
  deleteAnnouncement,
  deleteAnnouncementsOfRide,
  findReportableAnnouncement,
} from '../../repositories/announcementRepository.js';
import { findReportableMessage } from '../../repositories/chatMessageRepository.js';
import {
  findReportableRide,
  listRepeatedRideIds,
  replaceRideText,
} from '../../repositories/moderationRepository.js';
import { findPhotoOfRider, updateProfilePhoto } from '../../repositories/photoRepository.js';
import { findProfile } from '../../repositories/profileRepository.js';
import { removeMessage } from '../chat/removeMessages.js';
import { createNeutralName } from '../profile/createProfileIfMissing.js';
import { updateProfile } from '../profile/updateProfile.js';
import { cancelRideAsCurator } from '../rides/cancelRide.js';

async function findRiderContent(transaction, { subjectId }) {
  const rider = await findProfile(transaction, subjectId);
  return rider && { authorId: rider.id, content: rider.displayName };
}

async function findPhotoContent(transaction, { subjectId: authorId }) {
  const photo = await findPhotoOfRider(transaction, authorId);
  return photo && { authorId, content: photo.photoId, photoJpeg: photo.photoJpeg };
}

async function findIntroductionContent(transaction, { subjectId }) {
  const rider = await findProfile(transaction, subjectId);
  return rider?.introduction ? { authorId: rider.id, content: rider.introduction } : null;
}

async function findRideContent(transaction, { subjectId, userId }) {
  const ride = await findReportableRide(transaction, { rideId: subjectId, userId });
  if (!ride) {
    return null;
  }
  const stopNames = ride.stops.map(stop => stop.name);
  const texts = [
    ride.title,
    ride.meetLabel,
    ride.description,
    ...stopNames,
    ride.cancellationReason,
  ];
  return { authorId: ride.organiserId, content: texts.filter(Boolean).join('\n') };
}

async function findMessageContent(transaction, { subjectId, userId }) {
  const message = await findReportableMessage(transaction, { messageId: subjectId, userId });
  return message && { authorId: message.senderId, content: message.text };
}

async function findAnnouncementContent(transaction, { subjectId: announcementId, userId }) {
  const announcement = await findReportableAnnouncement(transaction, { announcementId, userId });
  return announcement && { authorId: announcement.organiserId, content: announcement.text };
}

function removeRiderContent(transaction, { author }) {
  const changes = { displayName: createNeutralName(author.language) };
  return updateProfile(transaction, { userId: author.id, changes });
}

function removePhotoContent(transaction, { author }) {
  return updateProfilePhoto(transaction, { userId: author.id, photoJpeg: null });
}

function removeIntroductionContent(transaction, { author }) {
  return updateProfile(transaction, { userId: author.id, changes: { introduction: '' } });
}

/** A weekly ride may have been published again since it was reported. */
async function removeRideContent(transaction, { subjectId, author, now }) {
  for (const rideId of [subjectId, ...(await listRepeatedRideIds(transaction, subjectId))]) {
    await removeRide(transaction, { rideId, author, now });
  }
}

async function removeRide(transaction, { rideId, author, now }) {
  await replaceRideText(transaction, {
    rideId,
    title: translateText(author.language, 'removedRide.title'),
    meetLabel: translateText(author.language, 'removedRide.meetLabel'),
  });
  await deleteAnnouncementsOfRide(transaction, rideId);
  await cancelRideAsCurator(transaction, { rideId, now });
}

function removeMessageContent(transaction, { subjectId }) {
  return removeMessage(transaction, subjectId);
}

function removeAnnouncementContent(transaction, { subjectId }) {
  return deleteAnnouncement(transaction, subjectId);
}

/**
 * What can be reported. `findContent` resolves to `{authorId, content, photoJpeg?}`, or to null when
 * `userId` may not see the subject for a reason other than a block. `removeContent` needs the lock
 * of the author's profile.
 */
export const REPORT_SUBJECTS = {
  rider: { findContent: findRiderContent, removeContent: removeRiderContent },
  photo: { findContent: findPhotoContent, removeContent: removePhotoContent },
  introduction: { findContent: findIntroductionContent, removeContent: removeIntroductionContent },
  ride: { findContent: findRideContent, removeContent: removeRideContent },
  message: { findContent: findMessageContent, removeContent: removeMessageContent },
  announcement: { findContent: findAnnouncementContent, removeContent: removeAnnouncementContent },
};
