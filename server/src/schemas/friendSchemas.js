import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampPageQuerySchema,
  timestampSchema,
} from './commonSchemas.js';
import { nameQuerySchema, riderSummarySchema } from './riderSchemas.js';

export const newFriendshipSchema = z
  .object({ addresseeId: idSchema })
  .meta({ id: 'NewFriendship' });

export const friendshipSchema = z
  .object({
    id: idSchema,
    requesterId: idSchema,
    addresseeId: idSchema,
    status: z.enum(['pending', 'accepted', 'declined']),
    createdAt: timestampSchema,
    answeredAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Friendship' });

export const friendQuerySchema = createPageQuerySchema(
  z.object({ sortName: createTextSchema({ maxLength: 100 }), id: idSchema }),
).extend({ query: nameQuerySchema.optional() });

export const friendPageSchema = createPageSchema(riderSummarySchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'FriendPage' });

export const friendRequestQuerySchema = timestampPageQuerySchema.extend({
  direction: z.enum(['received', 'sent']).default('received'),
});

export const friendRequestPageSchema = createPageSchema(riderSummarySchema).meta({
  id: 'FriendRequestPage',
});

export const blockedRiderPageSchema = createPageSchema(
  z
    .object({ userId: idSchema, displayName: z.string(), blockedAt: timestampSchema })
    .meta({ id: 'BlockedRider' }),
).meta({ id: 'BlockedRiderPage' });
