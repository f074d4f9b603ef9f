import { z } from 'zod';
import { STOP_KINDS } from '../domain/rideStops.js';
import { MAX_ROUTE_DISTANCE_KM } from '../domain/routeLine.js';
import { createMeasurementSchema, createTextSchema, timestampSchema } from './commonSchemas.js';

const MAX_STOP_COUNT = 8;

const stopKindSchema = z.enum(STOP_KINDS).meta({ id: 'StopKind' });

export const newStopsSchema = z
  .array(
    z.object({
      kind: stopKindSchema,
      name: createTextSchema({ minLength: 1, maxLength: 60 }),
      distanceKm: createMeasurementSchema(0, MAX_ROUTE_DISTANCE_KM).describe('Along the route'),
      durationMinutes: z.int().min(1).max(240),
    }),
  )
  .max(MAX_STOP_COUNT);

export const rideStopSchema = z
  .object({
    kind: stopKindSchema,
    name: z.string(),
    distanceKm: z.number(),
    durationMinutes: z.int(),
  })
  .meta({ id: 'RideStop' });

export const rideTimesSchema = z
  .object({
    meetAt: timestampSchema,
    stops: z.array(
      rideStopSchema.extend({ lat: z.number(), lon: z.number(), arrivalAt: timestampSchema }),
    ),
    finishAt: timestampSchema.describe('At the middle of the pace band, as is each arrivalAt'),
    earliestFinishAt: timestampSchema,
    latestFinishAt: timestampSchema,
  })
  .meta({ id: 'RideTimes' });

export const rideTimelineSchema = rideTimesSchema
  .extend({
    finishLabel: z.string().nullable().describe('Null when the ride ends at its meeting point'),
  })
  .meta({ id: 'RideTimeline' });

export const stopSuggestionsSchema = z
  .object({
    items: z.array(
      z.object({
        kind: stopKindSchema,
        name: z.string().nullable().describe('Of a highlight. Null for the top of a climb'),
        distanceKm: z.number(),
      }),
    ),
  })
  .meta({ id: 'StopSuggestions' });
