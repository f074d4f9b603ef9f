import { z } from 'zod';
import { RELATIONSHIPS } from '../domain/relationship.js';
import { SIMILARITY_REASONS } from '../domain/riderSimilarity.js';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from './commonSchemas.js';
import { paceRangeSchema } from './fitnessSchemas.js';
import { organiserRecordSchema } from './organiserSchemas.js';
import { publicProfileShape } from './profileSchemas.js';
import { rideSummarySchema } from './rideSchemas.js';
import { routeCoverSchema } from './routeSchemas.js';

export const nameQuerySchema = createTextSchema({ maxLength: 100 });

export const riderSummarySchema = z
  .object({
    ...publicProfileShape,
    relationship: z.enum(RELATIONSHIPS),
    friendshipId: idSchema.nullable(),
  })
  .meta({ id: 'RiderSummary' });

export const riderSearchQuerySchema = z.object({ query: nameQuerySchema });

export const riderSearchResultSchema = createPageSchema(riderSummarySchema)
  .extend({ isTruncated: z.boolean() })
  .meta({ id: 'RiderSearchResult' });

export const similarRiderQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

const similarRiderSchema = riderSummarySchema
  .extend({ reasons: z.array(z.enum(SIMILARITY_REASONS)) })
  .meta({ id: 'SimilarRider' });

export const similarRiderListSchema = createPageSchema(similarRiderSchema)
  .extend({ emptyReason: z.enum(['no_activities', 'no_area', 'no_matches']).nullable() })
  .meta({ id: 'SimilarRiderList' });

const commonRideSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startAt: timestampSchema,
    timeZone: z.string(),
    thumbnailPolyline: z.string(),
    cover: routeCoverSchema.nullable(),
  })
  .meta({ id: 'CommonRide' });

export const riderDetailSchema = riderSummarySchema
  .extend({
    introduction: z.string(),
    memberSince: z.string().describe('"YYYY-MM"'),
    organiserRecord: organiserRecordSchema,
    nextRides: z.array(rideSummarySchema).describe('The next three that the rider organises'),
    isViewer: z.boolean(),
    viewerPaceRange: paceRangeSchema.nullable(),
    pointsEarnedTotal: z.int(),
    commonRideCount: z.int(),
    commonRides: z.array(commonRideSchema),
  })
  .meta({ id: 'RiderDetail' });
