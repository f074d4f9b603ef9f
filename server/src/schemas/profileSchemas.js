import moment from 'moment-timezone';
import { z } from 'zod';
import { LANGUAGES } from '../i18n/translate.js';
import {
  createTextSchema,
  hasVisibleCharacter,
  idSchema,
  positionSchema,
  timestampSchema,
} from './commonSchemas.js';
import { paceRangeSchema } from './fitnessSchemas.js';
import { photoIdSchema } from './photoSchemas.js';
import { countryCodeSchema } from './regionSchemas.js';

const unitsSchema = z.enum(['metric', 'imperial']);
const languageSchema = z.enum(LANGUAGES);
const timeZoneNames = new Set(moment.tz.names());
const timeZoneSchema = z
  .string()
  .refine(name => timeZoneNames.has(name), 'Must be an IANA time zone');
// Combining marks alone are not a name.
const displayNameSchema = createTextSchema({ minLength: 2, maxLength: 30 }).refine(
  name => name === '' || hasVisibleCharacter(name.replace(/\p{M}/gu, '')),
  'Must hold a visible character',
);
const homeTownSchema = positionSchema.extend({
  name: createTextSchema({ minLength: 1, maxLength: 120 }),
});
const travelRadiusSchema = z.int().min(5).max(1000).nullable().describe('Null is any distance');

/** A phone may report a value that is not supported, and that must not prevent signing in. */
export const deviceLocaleSchema = z.object({
  countryCode: countryCodeSchema.optional().catch(undefined),
  units: unitsSchema.optional().catch(undefined),
  timeZone: timeZoneSchema.optional().catch(undefined),
});

export const profileChangesSchema = z
  .strictObject({
    displayName: displayNameSchema,
    introduction: createTextSchema({ maxLength: 160, isMultiline: true }),
    countryCode: countryCodeSchema,
    area: createTextSchema({ maxLength: 80 }).nullable(),
    homeTown: homeTownSchema.nullable(),
    travelRadiusKm: travelRadiusSchema,
    units: unitsSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
    pushToken: createTextSchema({ minLength: 1, maxLength: 255 }).nullable(),
    isDiscoverable: z.boolean().describe('Whether the rider appears in search and suggestions'),
    isOnboarded: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

/** The fields of `presentPublicProfile`. */
export const publicProfileShape = {
  userId: idSchema,
  displayName: z.string(),
  photoId: photoIdSchema,
  areaName: z.string().nullable(),
  paceRange: paceRangeSchema.nullable(),
};

export const profileSchema = z
  .object({
    id: idSchema,
    authSubject: z.string(),
    email: z.string().nullable(),
    displayName: z.string(),
    photoId: photoIdSchema,
    introduction: z.string(),
    countryCode: z.string(),
    countryName: z.string(),
    area: z.string().nullable(),
    areaName: z.string().nullable(),
    homeTown: homeTownSchema.nullable(),
    homeCentre: positionSchema.describe("The home town, or else the area's or country's centre"),
    hasCuratedRoutes: z
      .boolean()
      .describe("Whether curated routes and their challenges are offered in the rider's country"),
    travelRadiusKm: travelRadiusSchema,
    units: unitsSchema,
    language: languageSchema,
    timeZone: z.string(),
    role: z.enum(['rider', 'curator']),
    pointsBalance: z.int(),
    pointsEarnedTotal: z.int(),
    pushToken: z.string().nullable(),
    isDiscoverable: z.boolean(),
    isOnboarded: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Profile' });
