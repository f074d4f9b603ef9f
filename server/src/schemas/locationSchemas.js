import { z } from 'zod';
import { LOCATION_KINDS } from '../domain/locationKinds.js';
import {
  createTextSchema,
  positionQuerySchema,
  positionSchema,
  requireAllOrNone,
} from './commonSchemas.js';
import { countryCodeSchema } from './regionSchemas.js';

export const locationSearchQuerySchema = positionQuerySchema
  .partial()
  .extend({
    query: createTextSchema({ minLength: 1, maxLength: 100, isMultiline: true }),
    kind: z.enum(['town']).optional(),
    countryCode: countryCodeSchema.optional(),
  })
  .superRefine(requireAllOrNone(['lat', 'lon']));

export const locationSchema = positionSchema
  .extend({
    id: z.string(),
    kind: z.enum(LOCATION_KINDS),
    name: z.string(),
    description: z.string().nullable().describe('Where the location is'),
    label: z.string().describe('One line to store as a meeting point or home town'),
    countryCode: z.string().nullable(),
    timeZone: z.string(),
    distanceKm: z.number().nullable().describe('From lat and lon, when they were given'),
  })
  .meta({ id: 'Location' });

export const locationLabelSchema = z
  .object({ label: z.string(), timeZone: z.string() })
  .meta({ id: 'LocationLabel' });
