import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { PREFECTURES } from '../geodata/prefectures.js';
import {
  createPageQuerySchema,
  createPageSchema,
  createQueryNumberSchema,
  createSetSchema,
  createTextSchema,
  idSchema,
  positionQuerySchema,
  positionSchema,
  requireAllOrNone,
} from './commonSchemas.js';
import { expectedPaceSchema } from './fitnessSchemas.js';
import {
  checkedAtSchema,
  difficultySchema,
  routeClimbingSchema,
  routeCoverSchema,
  routeDetailSchema,
  routeNameSchema,
  routeSourceSchema,
  routeSummarySchema,
  routeTagSchema,
} from './routeSchemas.js';
import { MAX_ROUTE_DISTANCE_KM, MIN_ROUTE_DISTANCE_KM } from '../domain/routeLine.js';

const MAX_HIGHLIGHT_COUNT = 12;

const areaSchema = z
  .enum(PREFECTURES.map(prefecture => prefecture.area))
  .meta({ id: 'Prefecture' });
const paragraphSchema = createTextSchema({ maxLength: 1000, isMultiline: true });

const optionalTextsShape = {
  regionLabel: createTextSchema({ maxLength: 40 }),
  tagline: createTextSchema({ maxLength: 80 }),
  description: paragraphSchema,
  safetyNotes: paragraphSchema,
  trainAccess: paragraphSchema,
};

const textsSchema = z
  .object({ name: routeNameSchema, ...mapValues(optionalTextsShape, schema => schema.default('')) })
  .meta({ id: 'CuratedRouteTexts' });

const textChangesSchema = z.object({ name: routeNameSchema, ...optionalTextsShape }).partial();

const highlightTextsSchema = z
  .object({ name: routeNameSchema, description: createTextSchema({ maxLength: 200 }) })
  .meta({ id: 'HighlightTexts' });

const highlightSchema = z.object({
  distanceKm: z.number().min(0).max(MAX_ROUTE_DISTANCE_KM),
  en: highlightTextsSchema,
  ja: highlightTextsSchema,
});

const contentShape = {
  isPublished: z.boolean(),
  cover: routeCoverSchema,
  difficulty: difficultySchema,
  texts: z.object({ en: textsSchema, ja: textsSchema }),
  highlights: z
    .array(highlightSchema)
    .max(MAX_HIGHLIGHT_COUNT)
    .describe('One whose distanceKm is unchanged keeps its position, also on a new line'),
  areas: createSetSchema(areaSchema, PREFECTURES.length),
  tags: createSetSchema(routeTagSchema, routeTagSchema.options.length),
  bestMonths: createSetSchema(z.int().min(1).max(12), 12).describe('1 is January'),
};

export const curatedRouteChangesSchema = z
  .object({
    ...contentShape,
    texts: z
      .object({ en: textChangesSchema, ja: textChangesSchema })
      .partial()
      .describe('An omitted text keeps its value'),
    line: routeSourceSchema,
    shouldTrace: z.boolean().describe('Without line: replaces an overview by its trace on roads'),
    expectedLineHash: z.string().max(32).describe('Answers 409 unless it is the current lineHash'),
    isChecked: z.boolean().describe('true sets checkedAt to now. Without it, a new line clears it'),
    distanceKm: z
      .number()
      .min(MIN_ROUTE_DISTANCE_KM)
      .max(MAX_ROUTE_DISTANCE_KM)
      .describe('The published distance. Used for an overview only'),
    elevationGainM: routeClimbingSchema
      .nullable()
      .describe('Used for an overview, and for a line without elevations'),
  })
  .partial()
  .meta({ id: 'CuratedRouteChanges' });

export const newCuratedRouteSchema = curatedRouteChangesSchema
  .omit({ shouldTrace: true, expectedLineHash: true })
  .extend({ texts: contentShape.texts })
  .required({ difficulty: true, line: true })
  .meta({ id: 'NewCuratedRoute' });

export const traceRequestSchema = curatedRouteChangesSchema
  .pick({ distanceKm: true })
  .meta({ id: 'TraceRequest' });

const cursorSchema = z.object({ sortValue: z.number(), id: idSchema });
const distanceFilterSchema = createQueryNumberSchema(z.number().min(0)).optional();
const difficultyFilterSchema = createQueryNumberSchema(difficultySchema).optional();

export const adminRouteListQuerySchema = createPageQuerySchema(cursorSchema);

export const curatedRouteListQuerySchema = createPageQuerySchema(cursorSchema)
  .extend({
    area: areaSchema.optional(),
    tag: routeTagSchema.optional(),
    minDistanceKm: distanceFilterSchema,
    maxDistanceKm: distanceFilterSchema,
    minDifficulty: difficultyFilterSchema,
    maxDifficulty: difficultyFilterSchema,
    sort: z
      .enum(['featured', 'nearest'])
      .default('featured')
      .describe("nearest measures from lat and lon, or else from the rider's home"),
    ...positionQuerySchema.partial().shape,
  })
  .superRefine(requireAllOrNone(['lat', 'lon']));

const listingShape = {
  regionLabel: z.string(),
  tagline: z.string(),
  start: positionSchema,
  checkedAt: checkedAtSchema,
};

export const curatedRouteSummarySchema = routeSummarySchema
  .extend({
    ...listingShape,
    expectedPace: expectedPaceSchema.nullable(),
    distanceFromRiderKm: z.number().nullable().describe('To the start, when sorted by nearest'),
  })
  .meta({ id: 'CuratedRouteSummary' });

export const curatedRoutePageSchema = createPageSchema(curatedRouteSummarySchema)
  .extend({
    areas: z
      .array(z.object({ area: areaSchema, name: z.string() }))
      .describe('Every area that has a published route, whatever the filters'),
  })
  .meta({ id: 'CuratedRoutePage' });

export const adminRoutePageSchema = createPageSchema(
  routeSummarySchema
    .extend({ ...listingShape, isPublished: z.boolean() })
    .meta({ id: 'AdminRouteSummary' }),
).meta({ id: 'AdminRoutePage' });

export const adminRouteSchema = routeDetailSchema
  .extend({
    ...contentShape,
    highlights: z.array(
      highlightSchema.extend({
        position: positionSchema.optional().describe('Absent when it is on the line at distanceKm'),
      }),
    ),
    start: positionSchema,
    checkedAt: checkedAtSchema,
    lineHash: z.string().describe('Changes with the line and with distanceKm'),
  })
  .meta({ id: 'AdminRoute' });
