import { z } from 'zod';
import { PACE_STATUSES } from '../domain/expectedPace.js';
import { exclusionReasonSchema } from './activitySchemas.js';
import { idSchema, timestampSchema } from './commonSchemas.js';

export const paceStatusSchema = z.enum(PACE_STATUSES).meta({ id: 'PaceStatus' });

export const expectedPaceSchema = z
  .object({
    speedKmh: z.number(),
    lowerSpeedKmh: z.number(),
    upperSpeedKmh: z.number(),
    movingTimeS: z.int(),
    isEased: z.boolean().describe('Lowered because the rider has no activity in the last 28 days'),
    isRoughEstimate: z.boolean(),
  })
  .meta({ id: 'ExpectedPace' });

export const paceRangeSchema = z
  .object({ minKmh: z.number(), maxKmh: z.number() })
  .meta({ id: 'PaceRange', description: "A coarse range around a rider's speed on the flat" });

export const fitnessProfileSchema = z
  .object({
    ownerId: idSchema,
    ftpProxySpeedKmh: z.number().nullable(),
    speedBeforeBreakKmh: z
      .number()
      .nullable()
      .describe('Set only while ftpProxySpeedKmh is eased after a break'),
    typicalDistanceKm: z.number().nullable(),
    typicalElevationM: z.number().nullable().describe('Also null when no activity has elevations'),
    preferredDays: z.array(z.int()).describe('0 is Sunday'),
    preferredStartHour: z.int().nullable(),
    ridesLast28d: z.int(),
    flatSpeedKmh: z.number().nullable(),
    paceRange: paceRangeSchema.nullable(),
    updatedAt: timestampSchema.nullable(),
    exclusionReasons: z
      .array(exclusionReasonSchema)
      .describe('Why no activity counts for matching, latest first; empty while one does'),
    weeklyDistances: z
      .array(z.object({ startDate: z.iso.date(), distanceKm: z.number() }))
      .describe('The last 12 weeks from Monday, oldest first, counting every activity'),
    paceTrend: z
      .array(z.object({ month: z.string(), flatSpeedKmh: z.number() }))
      .describe('Those of the last 12 months that have a matching activity, oldest first'),
  })
  .meta({
    id: 'FitnessProfile',
    description: 'The nullable fields are null while no activity counts for matching',
  });
