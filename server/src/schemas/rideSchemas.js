import { z } from 'zod';
import { MAX_DAY_PENALTY, MAX_DISTANCE_PENALTY, MAX_PACE_PENALTY } from '../domain/fitBounds.js';
import { ACTIVE_PARTICIPANT_STATES, PARTICIPANT_STATES } from '../domain/rideRoles.js';
import {
  JOIN_REFUSAL_CODES,
  MAX_CAPACITY,
  MAX_INVITATION_COUNT,
  RIDE_STATUSES,
} from '../domain/rideStatus.js';
import { MAX_PACE_KMH, MIN_PACE_KMH } from '../domain/ridePlan.js';
import { VERDICT_REASON_KINDS, VERDICTS } from '../domain/rideVerdict.js';
import {
  createPageSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './commonSchemas.js';
import { expectedPaceSchema, paceRangeSchema, paceStatusSchema } from './fitnessSchemas.js';
import { describedRouteSchema, routeCoverSchema } from './routeSchemas.js';

export const paceSchema = z.number().min(MIN_PACE_KMH).max(MAX_PACE_KMH);
const visibilitySchema = z.enum(['public', 'friends']);
const inviteeIdsSchema = z.array(idSchema).max(MAX_INVITATION_COUNT);

const rideFieldsSchema = z.object({
  title: createTextSchema({ minLength: 3, maxLength: 60 }),
  description: createTextSchema({ maxLength: 2000, isMultiline: true }),
  startAt: dateTimeSchema,
  meetLat: latitudeSchema,
  meetLon: longitudeSchema,
  meetLabel: createTextSchema({ minLength: 1, maxLength: 120 }),
  routeId: idSchema,
  paceMinKmh: paceSchema,
  paceMaxKmh: paceSchema,
  capacity: z.int().min(2).max(MAX_CAPACITY).describe('The organiser included'),
  visibility: visibilitySchema,
});

export const newRideSchema = rideFieldsSchema
  .extend({
    description: rideFieldsSchema.shape.description.default(''),
    inviteeIds: inviteeIdsSchema.default([]),
  })
  .meta({ id: 'NewRide' });

export const rideChangesSchema = rideFieldsSchema.partial().meta({ id: 'RideChanges' });

export const rideCancellationSchema = z
  .object({ reason: createTextSchema({ maxLength: 200, isMultiline: true }).optional() })
  .meta({ id: 'RideCancellation' });

export const rideInvitationsSchema = z
  .object({ inviteeIds: inviteeIdsSchema.min(1) })
  .meta({ id: 'RideInvitations' });

export const participantParamsSchema = z.object({ id: idSchema, userId: idSchema });

const scorePartSchema = z.object({ points: z.int(), maxPoints: z.int() }).meta({ id: 'ScorePart' });

const rideFitSchema = z
  .object({
    pacePenalty: z.number().describe(`Up to ${MAX_PACE_PENALTY}`),
    distancePenalty: z.number().describe(`Up to ${MAX_DISTANCE_PENALTY}`),
    dayPenalty: z.int().describe(`0 or ${MAX_DAY_PENALTY}`),
    scoreParts: z
      .object({ pace: scorePartSchema, distance: scorePartSchema, day: scorePartSchema })
      .describe('Their points sum to fitScore'),
    paceDifferencePercent: z.int().describe('Between riderSpeedKmh and the middle of the band'),
    riderSpeedKmh: z.number(),
    typicalDistanceKm: z.number(),
    isPreferredDay: z.boolean(),
    isLowScore: z.boolean().describe('fitScore is under the threshold of recommendations'),
    isSlowedByClimbing: z
      .boolean()
      .describe(
        'The forecast is under the band on this steep route, and would not be on a flat one',
      ),
  })
  .meta({ id: 'RideFit' });

export const verdictSchema = z.enum(VERDICTS).meta({ id: 'Verdict' });

const verdictReasonSchema = z
  .object({
    kind: z.enum(VERDICT_REASON_KINDS),
    value: z
      .number()
      .describe(
        'Percent for pace_within; the forecast in km/h for expected_speed and slowed_by_climbing; ' +
          'otherwise the difference in km/h, km or m',
      ),
  })
  .meta({ id: 'VerdictReason' });

const recentRidesSchema = z
  .object({
    maxDistanceKm: z.number(),
    maxElevationGainM: z.number(),
    isTypical: z.boolean().describe('After a break, the two values are medians'),
    isDistanceWellBeyond: z.boolean(),
    isClimbingWellBeyond: z.boolean(),
  })
  .meta({ id: 'RecentRides' });

const rideSummaryShape = {
  id: idSchema,
  organiserId: idSchema,
  organiserName: z.string(),
  title: z.string(),
  startAt: timestampSchema,
  expectedEndAt: timestampSchema,
  timeZone: z.string(),
  meetLat: z.number(),
  meetLon: z.number(),
  meetLabel: z.string(),
  distanceFromRiderKm: z.number(),
  distanceOrigin: z
    .enum(['position', 'home_town', 'area', 'country'])
    .describe('What distanceFromRiderKm is measured from. For an area or a country, its center'),
  routeId: idSchema,
  distanceKm: z.number(),
  elevationGainM: z.number().nullable(),
  thumbnailPolyline: z.string(),
  cover: routeCoverSchema.nullable(),
  paceMinKmh: z.number(),
  paceMaxKmh: z.number(),
  capacity: z.int(),
  joinedCount: z.int(),
  participants: z
    .array(z.object({ userId: idSchema, displayName: z.string() }))
    .describe('Joined riders, the organiser first. A summary has the first four'),
  visibility: visibilitySchema,
  status: z.enum(RIDE_STATUSES),
  fitScore: z.int().nullable(),
  fit: rideFitSchema.nullable(),
  expectedPace: expectedPaceSchema.nullable(),
  paceStatus: paceStatusSchema.nullable(),
  verdict: verdictSchema.nullable(),
  verdictReason: verdictReasonSchema.nullable(),
  recentRides: recentRidesSchema.nullable(),
  clash: z
    .object({ rideId: idSchema, title: z.string() })
    .nullable()
    .describe('Another ride that the rider has joined, and that overlaps this one in time'),
  isOrganiser: z.boolean(),
  participantState: z.enum(PARTICIPANT_STATES).nullable(),
  canJoin: z.boolean(),
  joinRefusalCode: z.enum(JOIN_REFUSAL_CODES).nullable(),
};

export const rideSummarySchema = z.object(rideSummaryShape).meta({ id: 'RideSummary' });

export const rideDetailSchema = z
  .object({
    ...rideSummaryShape,
    description: z.string(),
    route: describedRouteSchema,
    cancellationReason: z.string().nullable(),
    otherRiderSpeedsKmh: z
      .array(z.number())
      .describe(
        'From the public pace ranges of the other joined riders, ascending. Empty with fewer than three',
      ),
    canLeave: z.boolean(),
    canChat: z.boolean(),
    canManage: z.boolean().describe('Edit, invite, remove and cancel'),
    notifiedCount: z
      .int()
      .nullable()
      .describe(
        'For the organiser of a public ride, once riders have been notified: the matchCount of RideAudience, or 0 when that is null. Never the number sent',
      ),
  })
  .meta({ id: 'RideDetail' });

export const ridePageSchema = createPageSchema(rideSummarySchema).meta({ id: 'RidePage' });

export const rideParticipantPageSchema = createPageSchema(
  z
    .object({
      userId: idSchema,
      displayName: z.string(),
      areaName: z.string().nullable(),
      paceRange: paceRangeSchema.nullable(),
      state: z.enum(ACTIVE_PARTICIPANT_STATES),
      joinedAt: timestampSchema.nullable(),
      isOrganiser: z.boolean(),
      canRemove: z.boolean(),
    })
    .meta({ id: 'RideParticipant' }),
).meta({ id: 'RideParticipantPage' });
