import sql from 'sql-template-tag';
import { PROFILE_COLUMNS } from './profileRepository.js';
import { buildReachableProfilePredicate } from './relationshipPredicates.js';

/** A null `photoJpeg` removes the photo. Resolves to the updated profile row. */
export function updateProfilePhoto(transaction, { userId, photoJpeg }) {
  return transaction.queryRow(sql`
    UPDATE profiles
    SET photo_id = ${photoJpeg && sql`gen_random_uuid()`}, photo_jpeg = ${photoJpeg}
    WHERE id = ${userId}
    RETURNING ${PROFILE_COLUMNS}
  `);
}

export function findPhotoOfRider(database, userId) {
  return database.queryRow(sql`
    SELECT photo_id, photo_jpeg
    FROM profiles
    WHERE id = ${userId} AND photo_id IS NOT NULL
  `);
}

/** Resolves to null unless `userId` may see the profile that has the photo. */
export function findVisiblePhoto(database, { photoId, userId }) {
  return database.queryRow(sql`
    SELECT photo_jpeg
    FROM profiles
    WHERE photo_id = ${photoId} AND ${buildReachableProfilePredicate(userId)}
  `);
}
