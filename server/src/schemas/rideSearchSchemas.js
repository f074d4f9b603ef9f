import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  createQueryNumberSchema,
  dateTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  requireAllOrNone,
} from './commonSchemas.js';
import { rideSummarySchema, rideTagsSchema, verdictSchema } from './rideSchemas.js';

const amountSchema = createQueryNumberSchema(z.number().min(0).max(10_000));
const queryLatitudeSchema = createQueryNumberSchema(latitudeSchema);
// A map that is panned across the antimeridian reports longitudes beyond 180.
const mapLongitudeSchema = createQueryNumberSchema(z.number().min(-720).max(720));

const startKeySchema = z.object({ startAt: dateTimeSchema, id: idSchema });
const searchKeySchema = startKeySchema.extend({ sortValue: z.number().min(-100).max(25_000) });

const positionShape = {
  lat: queryLatitudeSchema.describe("With lon, replaces the rider's home").optional(),
  lon: createQueryNumberSchema(longitudeSchema).optional(),
};
const requireCompletePosition = requireAllOrNone(['lat', 'lon']);

// Distance, climbing and pace are compared as whole numbers in the rider's units.
const filtersSchema = z
  .object({
    startFrom: dateTimeSchema,
    startBefore: dateTimeSchema,
    minDistanceKm: amountSchema,
    maxDistanceKm: amountSchema,
    minElevationGainM: amountSchema.describe('Leaves out rides of unknown climbing'),
    maxElevationGainM: amountSchema.describe('Leaves out rides of unknown climbing'),
    minPaceKmh: amountSchema.describe('Leaves out bands that end at or under this speed'),
    maxPaceKmh: amountSchema.describe('Leaves out bands that start at or over this speed'),
    paceStatus: z
      .enum(['in_band'])
      .describe('"On my pace". A page can then be short or empty and still have a nextCursor'),
    routeId: idSchema.describe('Keeps rides that were made from this route'),
    // A parameter that occurs once arrives as a string.
    tags: z
      .preprocess(tags => [tags].flat(), rideTagsSchema)
      .describe('Keeps rides that have them all'),
    ...positionShape,
    radiusKm: createQueryNumberSchema(z.number().min(1).max(1000)),
    south: queryLatitudeSchema,
    west: mapLongitudeSchema,
    north: queryLatitudeSchema,
    east: mapLongitudeSchema,
  })
  .partial();

function requireCompleteGroups(querySchema) {
  return querySchema
    .superRefine(requireAllOrNone(['south', 'west', 'north', 'east']))
    .superRefine(requireCompletePosition);
}

export const ridePinQuerySchema = requireCompleteGroups(filtersSchema);

export const rideQuerySchema = requireCompleteGroups(
  createPageQuerySchema(searchKeySchema).extend({
    ...filtersSchema.shape,
    sort: z
      .enum(['date', 'fit', 'nearest', 'beginners'])
      .default('date')
      .describe('beginners lists the rides with that tag by date, and then the others'),
  }),
);

export const rideDetailQuerySchema = z.object(positionShape).superRefine(requireCompletePosition);

export const recommendationQuerySchema = createPageQuerySchema(
  searchKeySchema.extend({ verdict: verdictSchema.default('good_match') }),
)
  .extend({
    ...positionShape,
    sort: z
      .enum(['score', 'verdict'])
      .default('score')
      .describe('verdict regroups the 200 highest scores: good_match, easy and stretch, too_hard'),
  })
  .superRefine(requireCompletePosition);

export const myRideQuerySchema = createPageQuerySchema(startKeySchema).extend({
  section: z.enum(['upcoming', 'invited', 'past']).default('upcoming'),
});

const nearestRideDistanceSchema = z
  .number()
  .nullable()
  .describe('On an empty first page: the nearest ride that passes every filter but the area');

export const rideSearchPageSchema = createPageSchema(rideSummarySchema)
  .extend({ nearestRideDistanceKm: nearestRideDistanceSchema })
  .meta({ id: 'RideSearchPage' });

export const ridePinsSchema = z
  .object({
    items: z.array(
      z.object({
        id: idSchema,
        meetLat: z.number(),
        meetLon: z.number(),
        fitScore: z.int().nullable(),
      }),
    ),
    isTruncated: z.boolean().describe('Later rides match too, and are left out'),
    nearestRideDistanceKm: nearestRideDistanceSchema,
  })
  .meta({ id: 'RidePins' });

export const recommendationPageSchema = createPageSchema(rideSummarySchema)
  .extend({
    hero: rideSummarySchema
      .extend({ polyline: z.string() })
      .nullable()
      .describe('On the first page: the ride to lead with. Never too_hard, a clash or declined'),
    heroPolyline: z.string().nullable().describe("The full line of the first page's first ride"),
    emptyReason: z.enum(['no_activities', 'outside_radius', 'no_matches']).nullable(),
    nearestRideDistanceKm: z
      .number()
      .nullable()
      .describe('With outside_radius, of the nearest match; with no_matches, of any joinable ride'),
    isPaceEased: z.boolean().describe('The rider is back from a break'),
  })
  .meta({ id: 'RecommendationPage' });
