import { profileChangesSchema, profileSchema } from '../schemas/profileSchemas.js';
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
];
