import { requireRecord } from '../../HttpError.js';
import { findVisiblePhoto, updateProfilePhoto } from '../../repositories/photoRepository.js';
import { presentProfile } from './presentProfile.js';

/** Returns null for a null `row`, or for one whose `photoJpeg` is null. */
export function presentPhoto(row) {
  return row?.photoJpeg
    ? { dataUri: `data:image/jpeg;base64,${row.photoJpeg.toString('base64')}` }
    : null;
}

export async function getPhoto(database, { photoId, userId }) {
  return presentPhoto(requireRecord(await findVisiblePhoto(database, { photoId, userId })));
}

/** `photoJpeg` is a result of `encodePhoto`, or null to remove the photo. */
export async function replacePhoto(transaction, { userId, photoJpeg }) {
  return presentProfile(await updateProfilePhoto(transaction, { userId, photoJpeg }));
}
