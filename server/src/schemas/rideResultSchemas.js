import { z } from 'zod';
import { FORECAST_COMPARISONS } from '../domain/forecastComparison.js';
import { PACE_RATINGS } from '../domain/paceRatings.js';
import { ATTENDANCES } from '../domain/rideDay.js';
import { idSchema } from './commonSchemas.js';
import { expectedPaceSchema } from './fitnessSchemas.js';
import { riderSummarySchema } from './riderSchemas.js';
import { rideSummarySchema } from './rideSchemas.js';

export const attendanceSchema = z.enum(ATTENDANCES).meta({ id: 'Attendance' });

export const attendanceAnswerSchema = z
  .object({ isAbsent: z.boolean() })
  .meta({ id: 'AttendanceAnswer' });

export const paceRatingSchema = z
  .object({ rating: z.enum(PACE_RATINGS) })
  .meta({ id: 'PaceRating' });

const companionSchema = riderSummarySchema
  .extend({
    isOrganiser: z.boolean(),
    commonRideCount: z.int().describe('Up to and including this ride'),
  })
  .meta({ id: 'RideCompanion' });

export const rideResultSchema = z
  .object({
    attendance: attendanceSchema,
    activity: z
      .object({ id: idSchema, distanceKm: z.number(), avgSpeedKmh: z.number() })
      .nullable()
      .describe("The rider's activity that overlaps the ride for longest"),
    expectedPace: expectedPaceSchema.nullable().describe('The forecast as of the start'),
    comparison: z.enum(FORECAST_COMPARISONS).nullable(),
    canRatePace: z.boolean(),
    hasRatedPace: z.boolean(),
    paceRatingCounts: z
      .object(Object.fromEntries(PACE_RATINGS.map(rating => [rating, z.int()])))
      .nullable()
      .describe('For the organiser, over all of their rides. Updated five ratings at a time'),
    companions: z.array(companionSchema).describe('The other joined riders'),
    nextRide: rideSummarySchema.nullable().describe("The organiser's next ride"),
  })
  .meta({ id: 'RideResult' });
