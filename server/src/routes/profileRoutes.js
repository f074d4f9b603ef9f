import { photoUploadSchema } from '../schemas/photoSchemas.js';
import { profileChangesSchema, profileSchema } from '../schemas/profileSchemas.js';
import { replacePhoto } from '../services/profile/photos.js';
import { presentProfile } from '../services/profile/presentProfile.js';
import { updateProfile } from '../services/profile/updateProfile.js';
import { defineOperation } from './defineOperation.js';

export const profileOperations = [
  defineOperation({
    operationId: 'getProfile',
    method: 'get',
    path: '/v1/me',
    tag: 'Profile',
    summary: "Read the rider's own profile",
    response: profileSchema,
    handle: ({ user }) => presentProfile(user),
  }),
  defineOperation({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/v1/me',
    tag: 'Profile',
    summary: "Change the rider's own profile",
    body: profileChangesSchema,
    response: profileSchema,
    handle: async ({ transaction, user, body }) =>
      presentProfile(await updateProfile(transaction, { userId: user.id, changes: body })),
  }),
  defineOperation({
    operationId: 'updatePhoto',
    method: 'put',
    path: '/v1/me/photo',
    tag: 'Profile',
    summary: "Replace the rider's photo",
    body: photoUploadSchema,
    response: profileSchema,
    rateLimit: { name: 'updatePhoto', maxCount: 30, windowS: 3600 },
    handle: ({ transaction, user, body }) =>
      replacePhoto(transaction, { userId: user.id, photoJpeg: body.photoJpeg }),
  }),
  defineOperation({
    operationId: 'deletePhoto',
    method: 'delete',
    path: '/v1/me/photo',
    tag: 'Profile',
    summary: "Remove the rider's photo",
    response: profileSchema,
    handle: ({ transaction, user }) =>
      replacePhoto(transaction, { userId: user.id, photoJpeg: null }),
  }),
];
