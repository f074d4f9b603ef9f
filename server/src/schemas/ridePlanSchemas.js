import { z } from 'zod';
import {
  createPageSchema,
  createQueryNumberSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './commonSchemas.js';
import { expectedPaceSchema, paceStatusSchema } from './fitnessSchemas.js';
import { publicProfileShape } from './profileSchemas.js';
import { paceSchema } from './rideSchemas.js';
import { newStopsSchema } from './rideTimelineSchemas.js';

export const routeQuerySchema = z.object({ routeId: idSchema });

export const ridePlanQuerySchema = routeQuerySchema.extend({
  startAt: dateTimeSchema,
  meetLat: createQueryNumberSchema(latitudeSchema),
  meetLon: createQueryNumberSchema(longitudeSchema),
  paceMinKmh: createQueryNumberSchema(paceSchema),
  paceMaxKmh: createQueryNumberSchema(paceSchema),
});

export const rideTimesRequestSchema = z
  .object({
    routeId: idSchema,
    startAt: dateTimeSchema,
    paceMinKmh: paceSchema,
    paceMaxKmh: paceSchema,
    stops: newStopsSchema.default([]),
  })
  .meta({ id: 'RideTimesRequest' });

export const inviteeQuerySchema = ridePlanQuerySchema.extend({
  query: createTextSchema({ maxLength: 30 }).optional().describe('Part of a display name'),
  rideId: idSchema
    .optional()
    .describe('Leaves out the riders who already have a part in this ride'),
  previousRideId: idSchema.optional().describe('Lists the riders who joined that ride first'),
});

export const paceSuggestionSchema = z
  .object({ expectedPace: expectedPaceSchema.nullable(), paceMinKmh: z.int(), paceMaxKmh: z.int() })
  .meta({ id: 'RidePaceSuggestion' });

export const rideAudienceSchema = z
  .object({
    bins: z
      .array(z.object({ minKmh: z.int(), maxKmh: z.int(), riderCount: z.int() }))
      .describe(
        'Nearby riders by speed on the route, from rounded counts. Empty with fewer than five',
      ),
    matchCount: z
      .int()
      .nullable()
      .describe('A rounded estimate, 5 or more. Null when it is smaller'),
  })
  .meta({ id: 'RideAudience' });

export const inviteeCandidatePageSchema = createPageSchema(
  z
    .object({
      ...publicProfileShape,
      paceStatus: paceStatusSchema.nullable().describe('From paceRange, not from a forecast'),
      isFriend: z.boolean(),
      isPreviousRider: z.boolean().describe('Joined previousRideId'),
      hasDeclined: z
        .boolean()
        .describe('Declined rideId. A second invitation leaves remainingInvitationCount unchanged'),
    })
    .meta({ id: 'InviteeCandidate' }),
)
  .extend({ remainingInvitationCount: z.int() })
  .meta({ id: 'InviteeCandidatePage' });
