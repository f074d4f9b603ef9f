import { z } from 'zod';

export const organiserRecordSchema = z
  .object({
    ledRideCount: z.int().describe('Rides that started with at least one other rider'),
    asAdvertisedShare: z
      .number()
      .nullable()
      .describe('Of the pace ratings, from 0 to 1 in steps of 0.1. Null until there are five'),
  })
  .meta({ id: 'OrganiserRecord' });
