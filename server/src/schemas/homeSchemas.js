import { z } from 'zod';
import { battlePageSchema } from './battleSchemas.js';
import { challengeListSchema } from './challengeSchemas.js';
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
  })
  .meta({ id: 'Home' });
