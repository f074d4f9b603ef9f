import { z } from 'zod';
import { CHALLENGE_KINDS, CHALLENGE_METRICS } from '../domain/challengeRules.js';
import { ROUTE_COVERS } from '../domain/routeCovers.js';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';

const TARGET_UNITS =
  'In km, seconds, metres or rides. For a route challenge, a percentage of the route';

const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Must be a month, as YYYY-MM');
const kindSchema = z.enum(CHALLENGE_KINDS);
const metricSchema = z.enum(CHALLENGE_METRICS);

export const newChallengeSchema = z
  .object({
    title: createTextSchema({ minLength: 1, maxLength: 60 }),
    titleJa: createTextSchema({ maxLength: 60 }).nullish(),
    kind: kindSchema,
    month: monthSchema,
    metric: metricSchema.optional().describe('Required, except for a route challenge'),
    target: z.number().min(0.1).max(3_000_000).optional().describe('Required along with metric'),
    routeId: idSchema.nullish().describe('For a route challenge: a published exact curated route'),
    basePoints: z.int().min(1).max(100_000),
    difficulty: z.int().min(1).max(5).optional().describe("1 by default, or else the route's"),
    repeatsMonthly: z.boolean().optional().describe('Applies to its copies in other months too'),
  })
  .meta({ id: 'NewChallenge' });

export const challengeChangesSchema = newChallengeSchema.partial().meta({ id: 'ChallengeChanges' });

export const challengeMonthSchema = z.object({ month: monthSchema });

export const challengeListQuerySchema = z.object({
  period: z.enum(['current', 'previous']).default('current').describe('The month of the items'),
});

export const badgePageQuerySchema = createPageQuerySchema(
  z.object({ month: monthSchema, sortIndex: z.int32() }),
);

const challengeSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  kind: kindSchema,
  month: z.string(),
  metric: metricSchema,
  target: z.number().describe(TARGET_UNITS),
  points: z.int(),
  difficulty: z.int(),
  routeId: idSchema.nullable(),
  routeName: z.string().nullable(),
  cover: z.enum(ROUTE_COVERS).nullable().describe("The illustration of a route challenge's route"),
});

const challengeSchema = challengeSummarySchema
  .extend({
    progress: z.object({
      value: z.number().describe(TARGET_UNITS),
      completedAt: timestampSchema.nullable(),
      awarded: z.boolean(),
    }),
  })
  .meta({ id: 'Challenge' });

export const challengeChangeSchema = challengeSchema
  .extend({ previousValue: z.number(), isNewlyCompleted: z.boolean() })
  .meta({ id: 'ChallengeChange' });

const lateEntrySchema = z.object({ month: z.string(), closesAt: timestampSchema }).nullable();

export const challengeListSchema = createPageSchema(challengeSchema)
  .extend({
    month: z.string().describe("The current month in the rider's time zone"),
    daysLeft: z.int().describe('0 on the last day'),
    lateEntry: lateEntrySchema.describe('The previous month, while it still accepts activities'),
  })
  .meta({ id: 'ChallengeList' });

const contributionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  timeZone: z.string(),
  distanceKm: z.number(),
  movingTimeS: z.int(),
  elevationGainM: z.number(),
  thumbnailPolyline: z.string().nullable(),
  value: z.number().describe(TARGET_UNITS),
});

const challengeRouteSchema = z.object({
  distanceKm: z.number(),
  elevationGainM: z.number().nullable(),
  isPublished: z.boolean().describe('Whether the curated route can still be opened'),
  polyline: z.string(),
  missedRanges: z
    .array(z.object({ startIndex: z.int(), endIndex: z.int() }))
    .describe('The points of polyline that the best attempt did not cover'),
});

export const challengeDetailSchema = challengeSchema
  .extend({
    basePoints: z.int(),
    daysLeft: z.int().nullable().describe('Null once the month has ended'),
    lateEntry: lateEntrySchema.describe('Set while the ended month still accepts activities'),
    activities: z.array(contributionSchema).describe('The activities that count, oldest first'),
    route: challengeRouteSchema.nullable(),
  })
  .meta({ id: 'ChallengeDetail' });

export const badgePageSchema = createPageSchema(challengeSchema)
  .extend({ badgeCount: z.int(), pointsTotal: z.int() })
  .meta({ id: 'BadgePage' });

export const adminChallengeSchema = challengeSummarySchema
  .extend({
    titleJa: z.string().nullable(),
    routeNameJa: z.string().nullable(),
    basePoints: z.int(),
    repeatsMonthly: z.boolean(),
    awardCount: z.int(),
    isAwardCountCapped: z.boolean().describe('Whether awardCount is only a lower bound'),
    isFrozen: z.boolean().describe('Only the titles and repeatsMonthly can change'),
  })
  .meta({ id: 'AdminChallenge' });

export const adminChallengeListSchema = createPageSchema(adminChallengeSchema);

export const copiedChallengesSchema = z
  .object({ copiedCount: z.int(), skippedCount: z.int() })
  .meta({ id: 'CopiedChallenges' });
