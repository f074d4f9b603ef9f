import { z } from 'zod';
import { isCountryCode } from '../geodata/regions.js';
import { positionSchema } from './commonSchemas.js';

export const countryCodeSchema = z
  .string()
  .length(2)
  .toUpperCase()
  .refine(isCountryCode, 'Must be an ISO 3166-1 alpha-2 country code');

export const countrySchema = z
  .object({ countryCode: z.string(), name: z.string() })
  .meta({ id: 'Country' });

export const areaSchema = positionSchema
  .extend({
    area: z.string().describe('The value that a profile stores'),
    name: z.string().describe("In the rider's language"),
  })
  .meta({ id: 'Area' });
