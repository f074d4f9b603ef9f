import {
  activityChangesSchema,
  activityDetailSchema,
  activityPageQuerySchema,
  activityPageSchema,
  createdActivitySchema,
  newActivitySchema,
  updatedActivitySchema,
} from '../schemas/activitySchemas.js';
import { idParamsSchema } from '../schemas/commonSchemas.js';
import { fitnessProfileSchema } from '../schemas/fitnessSchemas.js';
import { createActivity } from '../services/activities/createActivity.js';
import { getFitnessProfile } from '../services/activities/getFitnessProfile.js';
import {
  deleteActivity,
  getActivity,
  listActivities,
  updateActivity,
} from '../services/activities/manageActivities.js';
import { defineOperation } from './defineOperation.js';

export const activityOperations = [
  defineOperation({
    operationId: 'listActivities',
    method: 'get',
    path: '/v1/activities',
    tag: 'Activities',
    summary: "List the rider's activities, newest first",
    query: activityPageQuerySchema,
    response: activityPageSchema,
    handle: ({ database, user, query }) => listActivities(database, { userId: user.id, ...query }),
  }),
  defineOperation({
    operationId: 'createActivity',
    method: 'post',
    path: '/v1/activities',
    tag: 'Activities',
    summary: 'Save a manual entry or the trackpoints of a recording',
    // Allows one import of about ten years of daily activities.
    rateLimit: { name: 'createActivity', maxCount: 4000, windowS: 3600 },
    body: newActivitySchema,
    status: 201,
    response: createdActivitySchema,
    handle: ({ transaction, user, body, now }) =>
      createActivity(transaction, { user, input: body, now }),
  }),
  defineOperation({
    operationId: 'getActivity',
    method: 'get',
    path: '/v1/activities/{id}',
    tag: 'Activities',
    summary: 'Read an activity with its track',
    params: idParamsSchema,
    response: activityDetailSchema,
    handle: ({ database, user, params }) =>
      getActivity(database, { activityId: params.id, userId: user.id }),
  }),
  defineOperation({
    operationId: 'updateActivity',
    method: 'patch',
    path: '/v1/activities/{id}',
    tag: 'Activities',
    summary: 'Edit a manual entry, or set whether an activity is left out of matching',
    params: idParamsSchema,
    body: activityChangesSchema,
    response: updatedActivitySchema,
    handle: ({ transaction, user, params, body, now }) =>
      updateActivity(transaction, { activityId: params.id, userId: user.id, changes: body, now }),
  }),
  defineOperation({
    operationId: 'deleteActivity',
    method: 'delete',
    path: '/v1/activities/{id}',
    tag: 'Activities',
    summary: 'Delete an activity',
    params: idParamsSchema,
    handle: ({ transaction, user, params, now }) =>
      deleteActivity(transaction, { activityId: params.id, userId: user.id, now }),
  }),
  defineOperation({
    operationId: 'getFitnessProfile',
    method: 'get',
    path: '/v1/me/fitness-profile',
    tag: 'Fitness',
    summary: "Read the rider's fitness profile, with weekly distance and pace trend",
    response: fitnessProfileSchema,
    handle: ({ database, user, now }) => getFitnessProfile(database, { user, now }),
  }),
];
