import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, READ_ONLY_CODES } from '../domain/chatStatus.js';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';
import { photoIdSchema } from './photoSchemas.js';

export const messageTextSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_MESSAGE_LENGTH,
  isMultiline: true,
});

/** The client's only frame. `id` becomes the message's id, so a resent frame is stored once. */
export const sendFrameSchema = z.object({
  type: z.literal('send'),
  id: idSchema.optional(),
  rideId: idSchema,
  text: z.string(),
});

const chatMessageSchema = z
  .object({
    id: idSchema,
    rideId: idSchema,
    senderId: idSchema,
    senderName: z.string(),
    senderPhotoId: photoIdSchema,
    text: messageTextSchema,
    sentAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage' });

export const chatMessageQuerySchema = createPageQuerySchema(dateTimeSchema).extend({
  since: dateTimeSchema.optional(),
});

export const chatMessagePageSchema = createPageSchema(chatMessageSchema).meta({
  id: 'ChatMessagePage',
});

export const chatSchema = z
  .object({
    rideId: idSchema,
    title: z.string(),
    startAt: timestampSchema,
    timeZone: z.string(),
    meetLabel: z.string(),
    joinedCount: z.int(),
    maxMessageLength: z.int(),
    readOnlyCode: z.enum(READ_ONLY_CODES).nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Chat' });

export const closedChatPageSchema = createPageSchema(
  z.object({ rideId: idSchema, lastSentAt: timestampSchema }),
).meta({ id: 'ClosedChatPage' });

export const readMarkerSchema = z.object({ sentAt: dateTimeSchema }).meta({ id: 'ChatReadMarker' });

export const chatUnreadCountSchema = z
  .object({ unreadCount: z.int() })
  .meta({ id: 'ChatUnreadCount' });
