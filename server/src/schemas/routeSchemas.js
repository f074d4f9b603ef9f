import { z } from 'zod';
import { ROUTE_COVERS, ROUTE_TAGS } from '../domain/routeCovers.js';
import { ROUTE_SHAPES } from '../domain/routeShape.js';
import { buildRouteFromFile } from '../domain/trackRoute.js';
import {
  createMeasurementSchema,
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  positionSchema,
} from './commonSchemas.js';
import { expectedPaceSchema } from './fitnessSchemas.js';
import { MAX_DETAIL_COUNT } from './parseInput.js';
import { waypointsSchema } from './routePreviewSchemas.js';

const MAX_COORDINATE_COUNT = 100_000;

export const routeNameSchema = createTextSchema({ minLength: 1, maxLength: 60 });
export const routeClimbingSchema = createMeasurementSchema(0, 30_000);
export const difficultySchema = z.int().min(1).max(5);
export const routeTagSchema = z.enum(ROUTE_TAGS).meta({ id: 'RouteTag' });
export const routeCoverSchema = z
  .enum(ROUTE_COVERS)
  .meta({ id: 'RouteCover', description: 'The illustration of a curated route and of its copies' });
const routeShapeSchema = z.enum(ROUTE_SHAPES).meta({ id: 'RouteShape' });

export const checkedAtSchema = dateTimeSchema
  .nullable()
  .describe('When a curator checked the route on its current line');

const coordinateSchema = positionSchema.extend({
  elevationM: z.number().min(-1e5).max(1e5).nullish(),
  timeMs: z.int().optional().describe('From the Unix epoch. Reveals the gaps of a recording'),
  isSegmentStart: z.boolean().optional().describe("Whether the point starts a file's segment"),
});

// zod builds an issue for every invalid coordinate, which can take hundreds of megabytes.
function cutAfterInvalidCoordinate(value) {
  if (!Array.isArray(value) || value.length > MAX_COORDINATE_COUNT) {
    return value;
  }
  const invalidIndex = value.findIndex(item => !coordinateSchema.validate(item));
  return invalidIndex === -1 ? value : value.slice(0, invalidIndex + MAX_DETAIL_COUNT);
}

const coordinatesSchema = z.preprocess(
  cutAfterInvalidCoordinate,
  z.array(coordinateSchema).min(2).max(MAX_COORDINATE_COUNT),
);

const routeSourceShape = {
  coordinates: coordinatesSchema.optional(),
  isRecording: z.boolean().optional().describe('Whether the file of coordinates had timestamps'),
  waypoints: waypointsSchema.optional(),
  activityId: idSchema.optional(),
  trimEnds: z.boolean().optional().describe('By default, true for a recording or an activity'),
};

function createRouteSourceSchema(id, otherShape) {
  return z
    .object({ ...otherShape, ...routeSourceShape })
    .refine(
      source =>
        [source.coordinates, source.waypoints, source.activityId].filter(Boolean).length === 1,
      'Must have exactly one of coordinates, waypoints and activityId',
    )
    .meta({ id })
    .transform(({ coordinates, ...fields }) => ({
      ...fields,
      track: coordinates && buildRouteFromFile({ ...fields, coordinates }),
    }));
}

export const routeSourceSchema = createRouteSourceSchema('RouteSource');

export const newRouteSchema = createRouteSourceSchema('NewRoute', {
  name: routeNameSchema,
  elevationGainM: routeClimbingSchema.nullish().describe('Used when the line has no elevations'),
  isClimbingCorrected: z
    .boolean()
    .optional()
    .describe('Makes elevationGainM replace the measured climbing too'),
  isDraft: z.boolean().optional().describe('Left out of the saved routes until a ride uses it'),
});

export const routeChangesSchema = z
  .object({ name: routeNameSchema, elevationGainM: routeClimbingSchema.nullable() })
  .partial()
  .meta({ id: 'RouteChanges' });

const variantShape = {
  isReversed: z.boolean().describe('Starts at the finish'),
  isOutAndBack: z.boolean().describe('Returns along the same line'),
};

export const newRouteVariantSchema = z
  .object(variantShape)
  .refine(
    ({ isReversed, isOutAndBack }) => isReversed || isOutAndBack,
    'Must have isReversed or isOutAndBack set to true',
  )
  .meta({ id: 'NewRouteVariant' });

const totalsShape = { distanceKm: z.number(), elevationGainM: z.number().nullable() };
const maxGainSchema = z.int().describe('The most that a road of this length can climb');

const lineShape = {
  polyline: z.string(),
  elevationProfile: z.array(z.int()).nullable().describe('Metres, at evenly spaced distances'),
  straightRanges: z
    .array(
      z.object({
        startIndex: z.int(),
        endIndex: z.int(),
        isGap: z.boolean().optional().describe('Not ridden, as on a ferry, and not in the totals'),
      }),
    )
    .describe('The runs of points in polyline that do not follow a road'),
  hasOsmData: z.boolean().describe('The line is derived from OpenStreetMap, and must credit it'),
  hasOneWayRoads: z.boolean().nullable().describe('Null when unknown, as for a file'),
};

export const routeLineSchema = z
  .object({
    ...totalsShape,
    ...lineShape,
    isTrimmed: z.boolean(),
    maxElevationGainM: maxGainSchema,
  })
  .meta({ id: 'RouteLine' });

const routeFactsSchema = z.object({
  id: idSchema,
  name: z.string(),
  curated: z.boolean(),
  ...totalsShape,
  difficulty: difficultySchema,
  thumbnailPolyline: z.string(),
  cover: routeCoverSchema.nullable(),
  isOverview: z.boolean().describe('Joins named waypoints, and has published totals'),
  hasStraightLines: z.boolean(),
});

export const routeSummarySchema = routeFactsSchema
  .extend({ shape: routeShapeSchema })
  .meta({ id: 'RouteSummary' });

export const routeDetailSchema = routeFactsSchema
  .extend({
    ownerId: idSchema.nullable(),
    sourceRouteId: idSchema.nullable(),
    regionCountry: z.string(),
    notes: z.string().describe('The safety notes of a curated route'),
    ...lineShape,
    isLineErased: z
      .boolean()
      .describe(
        "The ride's organiser has deleted their account, and the line is only its meeting point",
      ),
    mayOpposeOneWayRoads: z
      .boolean()
      .describe('Follows its source backward, on roads that may be one-way'),
    waypoints: z.array(
      positionSchema.extend({
        elevationM: z.number().optional(),
        names: z.object({ en: z.string(), ja: z.string() }).optional(),
      }),
    ),
  })
  .meta({ id: 'RouteDetail' });

export const describedRouteSchema = routeDetailSchema
  .extend({
    shape: routeShapeSchema,
    advice: z
      .object({ safetyNotes: z.string(), trainAccess: z.string() })
      .nullable()
      .describe('Of the curated route that this route is, or was copied from'),
  })
  .meta({ id: 'DescribedRoute' });

const climbSchema = z
  .object({
    startKm: z.number(),
    lengthKm: z.number(),
    gainM: z.int(),
    gradientPercent: z.number(),
    expectedTime: z.object({ minS: z.int(), maxS: z.int() }).nullable(),
  })
  .meta({ id: 'Climb' });

const routeGuideSchema = z
  .object({
    regionLabel: z.string(),
    tagline: z.string(),
    description: z.string(),
    trainAccess: z.string(),
    checkedAt: checkedAtSchema,
    tags: z.array(routeTagSchema),
    bestMonths: z.array(z.int()).describe('1 is January'),
    highlights: z.array(
      positionSchema.extend({ name: z.string(), description: z.string(), distanceKm: z.number() }),
    ),
  })
  .meta({ id: 'RouteGuide', description: 'Of a curated route, in the language of the request' });

export const viewedRouteSchema = describedRouteSchema
  .extend({
    guide: routeGuideSchema.nullable(),
    expectedPace: expectedPaceSchema.nullable(),
    climbs: z
      .array(climbSchema)
      .describe('Empty for an overview, and for a line without elevations'),
    variant: z.object({ baseRouteId: idSchema, ...variantShape }).nullable(),
    canEdit: z.boolean(),
    canEditClimbing: z.boolean(),
    maxElevationGainM: maxGainSchema,
  })
  .meta({ id: 'ViewedRoute' });

export const routeListQuerySchema = createPageQuerySchema(
  z.object({ createdAt: dateTimeSchema, id: idSchema }),
);
export const routePageSchema = createPageSchema(routeSummarySchema).meta({ id: 'RoutePage' });

export const bookmarkedRouteListSchema = z
  .object({
    items: z.array(
      routeSummarySchema
        .extend({ regionLabel: z.string(), tagline: z.string() })
        .meta({ id: 'BookmarkedRoute' }),
    ),
  })
  .meta({ id: 'BookmarkedRouteList' });

export const exportedFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), content: z.string() })
  .meta({ id: 'ExportedFile' });
