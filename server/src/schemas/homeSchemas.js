import { z } from 'zod';
import { exclusionReasonSchema } from './activitySchemas.js';
import { battlePageSchema } from './battleSchemas.js';
import { challengeListSchema } from './challengeSchemas.js';
import { curatedRouteSummarySchema } from './curatedRouteSchemas.js';
import { similarRiderListSchema } from './riderSchemas.js';
import { attendanceSchema } from './rideResultSchemas.js';
import { rideDetailSchema, ridePageSchema, rideSummarySchema } from './rideSchemas.js';
import { recommendationPageSchema } from './rideSearchSchemas.js';

export const homeSchema = z
  .object({
    rideDay: z
      .object({ ride: rideDetailSchema, unreadMessageCount: z.int() })
      .nullable()
      .describe('The next joined ride, from its rideDayStartAt until its expectedEndAt'),
    finishedRide: z
      .object({ ride: rideSummarySchema, attendance: attendanceSchema })
      .nullable()
      .describe('An unanswered ride of the last week, or else one ridden in the last day'),
    recommendations: recommendationPageSchema,
    upcomingRides: ridePageSchema,
    invitedRides: ridePageSchema,
    pendingBattles: battlePageSchema,
    challenges: challengeListSchema,
    similarRiders: similarRiderListSchema,
    nearbyRoutes: z
      .array(curatedRouteSummarySchema)
      .describe('The nearest curated routes; empty with a recommended hero, and outside JP'),
    rideMatchMail: z
      .boolean()
      .nullable()
      .describe(
        'As in NotificationSettings; null with a recommended hero, or without an email address',
      ),
    exclusionReasons: z.array(exclusionReasonSchema).describe('As in FitnessProfile'),
  })
  .meta({ id: 'Home' });
