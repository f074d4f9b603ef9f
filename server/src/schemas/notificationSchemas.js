import { z } from 'zod';
import {
  CONFIGURABLE_CATEGORIES,
  NOTIFICATION_CATEGORIES,
  SUBJECT_TYPES,
} from '../domain/notificationKinds.js';
import {
  createPageQuerySchema,
  createPageSchema,
  dateTimeSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';

const MAX_ID_COUNT = 100;

const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.string(),
    category: z.enum(NOTIFICATION_CATEGORIES),
    subjectType: z.enum(SUBJECT_TYPES),
    subjectId: idSchema,
    actor: z.object({ id: idSchema, displayName: z.string() }).nullable(),
    title: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationPageQuerySchema = createPageQuerySchema(
  z.object({ createdAt: dateTimeSchema, sequenceNumber: z.int() }),
);

export const notificationPageSchema = createPageSchema(notificationSchema).meta({
  id: 'NotificationPage',
});

export const notificationFilterSchema = z
  .strictObject({
    ids: z.array(idSchema).max(MAX_ID_COUNT),
    subjectType: z.enum(SUBJECT_TYPES),
    subjectId: idSchema,
  })
  .partial()
  .meta({ id: 'NotificationFilter' });

export const unreadCountsSchema = z
  .object({
    total: z.int(),
    tabs: z.object({ home: z.int(), discover: z.int(), compete: z.int(), you: z.int() }),
  })
  .meta({ id: 'UnreadCounts' });

export const notificationSettingsSchema = z
  .strictObject({
    ...Object.fromEntries(CONFIGURABLE_CATEGORIES.map(category => [category, z.boolean()])),
    rideMatchMail: z
      .boolean()
      .describe(
        'Also mails rideMatches. Setting it sets rideMatches; clearing rideMatches clears it',
      ),
  })
  .meta({ id: 'NotificationSettings' });

export const notificationSettingsChangesSchema = notificationSettingsSchema
  .partial()
  .meta({ id: 'NotificationSettingsChanges' });

const rideReminderSchema = z
  .object({
    id: z.string(),
    rideId: idSchema,
    title: z.string(),
    body: z.string(),
    fireAt: timestampSchema,
  })
  .meta({ id: 'RideReminder' });

export const rideReminderPageSchema = createPageSchema(rideReminderSchema).meta({
  id: 'RideReminderPage',
});
