import { z } from 'zod';
import {
  MAX_WEATHER_CALL_LEAD_MINUTES,
  MIN_WEATHER_CALL_LEAD_MINUTES,
  WEATHER_CALL_STATUSES,
} from '../domain/weatherCall.js';
import { createTextSchema, idSchema, timestampSchema } from './commonSchemas.js';
import { organiserRecordSchema } from './organiserSchemas.js';

export const newAnnouncementSchema = z
  .object({ text: createTextSchema({ minLength: 1, maxLength: 500, isMultiline: true }) })
  .meta({ id: 'NewAnnouncement' });

const announcementSchema = z
  .object({ id: idSchema, text: z.string(), postedAt: timestampSchema })
  .meta({ id: 'Announcement' });

export const weatherCallLeadSchema = z
  .int()
  .min(MIN_WEATHER_CALL_LEAD_MINUTES)
  .max(MAX_WEATHER_CALL_LEAD_MINUTES)
  .nullable()
  .describe('How long before startAt the organiser decides on the weather. Null for no call');

const weatherCallSchema = z
  .object({
    status: z.enum(WEATHER_CALL_STATUSES),
    dueAt: timestampSchema,
    confirmedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'WeatherCall' });

/** A part of RideDetail. */
export const rideDayShape = {
  organiserRecord: organiserRecordSchema,
  announcement: announcementSchema.nullable().describe('The latest. Null on a cancelled ride'),
  canAnnounce: z.boolean(),
  weatherCallLeadMinutes: weatherCallLeadSchema,
  weatherCall: weatherCallSchema.nullable().describe('Null once the ride starts or is cancelled'),
  rideDayStartAt: timestampSchema.describe('From then until expectedEndAt, Home leads with it'),
  hasResult: z.boolean().describe('The rider had joined, and expectedEndAt has passed'),
};
