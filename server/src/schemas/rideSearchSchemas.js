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
import { rideSummarySchema } from './rideSchemas.js';

const amountSchema = createQueryNumberSchema(z.number().min(0).max(10_000));
const queryLatitudeSchema = createQueryNumberSchema(latitudeSchema);
// A map that is panned across the antimeridian reports longitudes beyond 180.
const mapLongitudeSchema = createQueryNumberSchema(z.number().min(-720).max(720));

const startKeySchema = z.object({ startAt: dateTimeSchema, id: idSchema });
const searchPageSchema = createPageQuerySchema(
  startKeySchema.extend({ sortValue: z.number().min(-100).max(25_000) }),
);

const filtersSchema = z
  .object({
    startFrom: dateTimeSchema,
    startBefore: dateTimeSchema,
    minDistanceKm: amountSchema,
    maxDistanceKm: amountSchema,
    minPaceKmh: amountSchema.describe('Keeps rides whose band reaches this speed'),
    maxPaceKmh: amountSchema.describe('Keeps rides whose band starts at or under this speed'),
    paceStatus: z
      .enum(['in_band'])
      .describe('"On my pace". A page can then be short or empty and still have a nextCursor'),
    routeId: idSchema.describe('Keeps rides that were made from this route'),
    lat: queryLatitudeSchema.describe('With lon, replaces the home centre'),
    lon: createQueryNumberSchema(longitudeSchema),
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
    .superRefine(requireAllOrNone(['lat', 'lon']));
}

export const ridePinQuerySchema = requireCompleteGroups(filtersSchema);

export const rideQuerySchema = requireCompleteGroups(
  searchPageSchema.extend({
    ...filtersSchema.shape,
    sort: z.enum(['date', 'fit', 'nearest']).default('date'),
  }),
);

export const recommendationQuerySchema = searchPageSchema;

export const myRideQuerySchema = createPageQuerySchema(startKeySchema).extend({
  section: z.enum(['upcoming', 'invited', 'past']).default('upcoming'),
});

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
  })
  .meta({ id: 'RidePins' });

export const recommendationPageSchema = createPageSchema(rideSummarySchema)
  .extend({
    heroPolyline: z.string().nullable().describe("The full line of the first page's first ride"),
    emptyReason: z.enum(['no_activities', 'outside_radius', 'no_matches']).nullable(),
    isPaceEased: z.boolean().describe('The rider is back from a break'),
  })
  .meta({ id: 'RecommendationPage' });
