import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { rideDraftSchema } from './rideDraftSchema';

// Everything that the app keeps in AsyncStorage, parsed at launch after the migrations. Parsing never
// fails: a missing or invalid field takes its `catch` value, and the fields beside it are kept.

/** An invalid item is dropped, and the others are kept. */
function createListSchema(itemSchema) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(Boolean))
    .catch([]);
}

const chatDraftSchema = z.looseObject({ rideId: z.string(), text: z.string() });

/** A chat message that the server has not confirmed. */
const outboxEntrySchema = chatDraftSchema.extend({
  // Also the message's id, so that sending it again cannot store it twice.
  id: z.string(),
  // The server's reason, once it has refused the message.
  refusalMessage: z.string().optional().catch(undefined),
});

/** A manual entry that the server has not confirmed. */
const queuedActivitySchema = z.looseObject({
  // Also its Idempotency-Key, so that sending it again cannot store it twice.
  id: z.string().catch(() => generateUuid()),
  // The body of POST /v1/activities, which the server validates.
  body: z.looseObject({}).catch({}),
  // The ApiError, once the server has refused it.
  refusal: z.looseObject({}).optional().catch(undefined),
});

/** One account's values that exist only on this phone. They survive a 401, but not a sign-out. */
export const accountValuesSchema = z.looseObject({
  chatDrafts: createListSchema(chatDraftSchema),
  chatOutbox: createListSchema(outboxEntrySchema),
  // Given during onboarding, and erased once Discover has opened with them.
  firstRideAnswers: z.object({ distanceIndex: z.int(), paceIndex: z.int() }).nullable().catch(null),
  hasChosenName: z.boolean().catch(false),
  importResumeKey: z.string().nullable().catch(null),
  queuedActivities: createListSchema(queuedActivitySchema),
  rideDraft: rideDraftSchema.nullable().catch(null),
});

export const accountDataSchema = z.object({
  valuesByAccountId: z.record(z.string(), accountValuesSchema.catch({})).catch({}),
});

export const sessionSchema = z.object({
  // The latest response of GET /v1/me. The token is in the keychain.
  profile: z.looseObject({ id: z.string() }).nullable().catch(null),
});

/** Stored because the system may end the app while the rider reads their sign-in mail. */
export const pendingLinkSchema = z.object({ url: z.string().nullable().catch(null) });

const savedResponseSchema = z.object({
  cacheKey: z.string(),
  endpointName: z.string(),
  args: z.looseObject({}),
  data: z.unknown(),
  updatedAt: z.number(),
  sizeBytes: z.number(),
});

export const offlineCacheSchema = z.object({
  accountId: z.string().nullable().catch(null),
  responses: z.array(savedResponseSchema).catch([]),
});

const savedChatSchema = z.object({
  messages: z.array(z.looseObject({ id: z.string(), text: z.string(), sentAt: z.string() })),
  updatedAt: z.number(),
  revision: z.int().nullish(),
});

export const chatMessagesSchema = z.object({
  accountId: z.string().nullable().catch(null),
  chatsByRideId: z.record(z.string(), savedChatSchema).catch({}),
});
