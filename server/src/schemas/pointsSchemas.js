import { z } from 'zod';
import { battleSchema } from './battleSchemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
  dateTimeSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';
import { photoIdSchema } from './photoSchemas.js';

export const leaderboardQuerySchema = createPageQuerySchema(
  z.object({ points: z.int32(), userId: idSchema }),
).extend({
  scope: z.enum(['friends', 'all']).default('all'),
  period: z.enum(['month', 'all']).default('all'),
});

const leaderboardRowSchema = z
  .object({
    rank: z.int().describe('Equal points share a rank'),
    userId: idSchema,
    displayName: z.string(),
    photoId: photoIdSchema,
    points: z.int(),
  })
  .meta({ id: 'LeaderboardRow' });

export const leaderboardSchema = createPageSchema(leaderboardRowSchema)
  .extend({
    month: z.string().nullable().describe('"YYYY-MM", or null for all time'),
    ownRow: leaderboardRowSchema,
  })
  .meta({ id: 'Leaderboard' });

export const pointsHistoryQuerySchema = createPageQuerySchema(
  z.object({ at: dateTimeSchema, sequenceNumber: z.int() }),
);

const pointsEntrySchema = z
  .object({
    id: idSchema,
    delta: z.int(),
    reason: z.enum(['challenge', 'battle_hold', 'battle_release', 'battle_win']),
    refId: idSchema.describe('The challenge or the battle'),
    at: timestampSchema,
    earnedPoints: z.int().describe('The part of delta that counts for the leaderboard'),
    challengeTitle: z.string().nullable(),
    battle: battleSchema
      .pick({ metric: true, rivalName: true, isRivalHidden: true, outcome: true })
      .nullable(),
  })
  .meta({ id: 'PointsEntry' });

export const pointsHistorySchema = createPageSchema(pointsEntrySchema)
  .extend({
    pointsBalance: z.int(),
    pointsEarnedTotal: z.int(),
    pointsHeld: z.int().describe('Staked in open battles'),
  })
  .meta({ id: 'PointsHistory' });
