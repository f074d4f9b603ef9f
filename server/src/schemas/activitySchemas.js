import { sum } from 'd3-array';
import { z } from 'zod';
import { EXCLUSION_REASONS } from '../domain/activityExclusion.js';
import { buildActivityTrack } from '../domain/activityTrack.js';
import { MAX_ABSOLUTE_ELEVATION_M } from '../domain/trackElevationCleaning.js';
import { battleChangeSchema } from './battleSchemas.js';
import { challengeChangeSchema } from './challengeSchemas.js';
import {
  createMeasurementSchema,
  createPageQuerySchema,
  createPageSchema,
  dateTimeSchema,
  idSchema,
  timestampSchema,
} from './commonSchemas.js';

// 83 hours at one point a second, and more than a 20 MB GPX file can hold.
const MAX_POINT_COUNT = 300_000;
const MAX_SEGMENT_COUNT = 5000;

const recordingSourceSchema = z.enum(['gpx', 'fit', 'tcx']);
const rideTypeSchema = z.enum(['standard', 'virtual', 'ebike']);
export const exclusionReasonSchema = z.enum(EXCLUSION_REASONS).meta({ id: 'ExclusionReason' });

// An item schema would take several times as long, and report an issue for each invalid value.
function createColumnSchema(isValidValue, type) {
  return z
    .array(z.unknown().meta({ type }))
    .max(MAX_POINT_COUNT, { abort: true })
    .refine(values => values.every(isValidValue), 'Holds an invalid value');
}

const integerColumnSchema = createColumnSchema(Number.isSafeInteger, 'integer');
const elevationColumnSchema = createColumnSchema(
  value =>
    value === null || (Number.isFinite(value) && Math.abs(value) <= MAX_ABSOLUTE_ELEVATION_M),
  ['number', 'null'],
);

const uploadedSegmentSchema = z
  .object({
    latDeltas: integerColumnSchema.describe('In units of 1e-7 degrees'),
    lonDeltas: integerColumnSchema.describe('In units of 1e-7 degrees'),
    timeDeltasMs: integerColumnSchema.describe('From the Unix epoch'),
    elevationsM: elevationColumnSchema,
  })
  .refine(
    segment => Object.values(segment).every(column => column.length === segment.latDeltas.length),
    'Every column must have the same length',
  )
  .meta({
    id: 'UploadedSegment',
    description:
      'Trackpoints as columns. The first value of a delta column is absolute; each later one is the difference from the previous point.',
  });

const uploadedSegmentsSchema = z
  .array(uploadedSegmentSchema)
  .max(MAX_SEGMENT_COUNT, { abort: true })
  .refine(
    segments => sum(segments, segment => segment.latDeltas.length) <= MAX_POINT_COUNT,
    `Must hold at most ${MAX_POINT_COUNT} points in total`,
  );

const manualActivitySchema = z
  .object({
    source: z.literal('manual'),
    startedAt: dateTimeSchema,
    distanceKm: z.number().min(0.1).max(500),
    movingTimeS: z.int().min(60).max(86_400),
    elevationGainM: createMeasurementSchema(0, 10_000),
  })
  .meta({ id: 'NewManualActivity' });

const recordedActivitySchema = z
  .object({
    source: recordingSourceSchema,
    rideType: rideTypeSchema.default('standard'),
    segments: uploadedSegmentsSchema,
    omittedTimesMs: integerColumnSchema
      .optional()
      .describe("The first and last time of each other sport's session in the file"),
    onManualMatch: z
      .enum(['ask', 'replace', 'keep'])
      .optional()
      .describe(
        'For a manual entry of the same day within 10% in distance: `ask` answers 409 MANUAL_ENTRY_MATCH, and `keep`, the default, stores both',
      ),
  })
  .meta({ id: 'NewRecordedActivity' })
  .transform(({ segments, ...fields }) => ({ ...fields, track: buildActivityTrack(segments) }));

export const newActivitySchema = z.discriminatedUnion('source', [
  manualActivitySchema,
  recordedActivitySchema,
]);

export const activityChangesSchema = manualActivitySchema
  .omit({ source: true })
  .extend({ isExcludedFromMatching: z.boolean() })
  .partial();

export const activityPageQuerySchema = createPageQuerySchema(
  z.object({ startedAt: dateTimeSchema, id: idSchema }),
).extend({ kind: z.enum(['recorded']).optional().describe('Leaves out manual entries') });

const activitySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    source: z.enum([...recordingSourceSchema.options, 'manual']),
    rideType: rideTypeSchema,
    startedAt: timestampSchema,
    timeZone: z.string(),
    dayOfWeek: z.int().describe('In timeZone; 0 is Sunday'),
    startHour: z.int().describe('In timeZone'),
    distanceKm: z.number(),
    movingTimeS: z.int(),
    elevationGainM: z.number().describe('0 unless isClimbingKnown'),
    isClimbingKnown: z.boolean(),
    avgSpeedKmh: z.number(),
    vehicleDistanceKm: z
      .number()
      .describe('Travelled by train or car, and left out of every total'),
    thumbnailPolyline: z.string().nullable(),
    isExcludedFromMatching: z.boolean(),
    exclusionReason: exclusionReasonSchema.nullable(),
  })
  .meta({ id: 'Activity' });

export const activityPageSchema = createPageSchema(activitySchema);

export const activityDetailSchema = activitySchema
  .extend({
    trackPolyline: z.string().nullable(),
    straightRanges: z
      .array(z.object({ startIndex: z.int(), endIndex: z.int(), isGap: z.literal(true) }))
      .describe('The steps of trackPolyline that were not ridden, as on a train'),
    elevationProfile: z.array(z.int()).nullable().describe('Metres, evenly spaced along the track'),
  })
  .meta({ id: 'ActivityDetail' });

const riderProgressSchema = z
  .object({
    fitness: z.object({
      previousSpeedKmh: z.number().nullable(),
      speedKmh: z.number().nullable(),
    }),
    challenges: z.array(challengeChangeSchema),
    battles: z.array(battleChangeSchema),
  })
  .meta({ id: 'RiderProgress', description: 'What saving the activity changed' });

export const createdActivitySchema = activitySchema
  .extend({
    outcome: z
      .enum(['created', 'refreshed', 'replaced_fragment', 'replaced_manual_entry'])
      .describe('Except for `created`, the activity has the id of the one that it replaced'),
    progress: riderProgressSchema,
  })
  .meta({ id: 'CreatedActivity' });

export const updatedActivitySchema = activityDetailSchema
  .extend({ progress: riderProgressSchema.optional() })
  .meta({ id: 'UpdatedActivity', description: 'Only an edit of a manual entry has `progress`' });
