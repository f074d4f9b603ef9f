import { z } from 'zod';
import { decodeCursor } from '../domain/page.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MIN_MAGNITUDE = 1e-9;
// U+2800 is the blank braille pattern. The app's composer has the same expression.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A number in a range that includes 0. A tiny one becomes 0, since PostgreSQL rejects underflow. */
export function createMeasurementSchema(min, max) {
  return z
    .number()
    .min(min)
    .max(max)
    .overwrite(value => (Math.abs(value) < MIN_MAGNITUDE ? 0 : value));
}

export const latitudeSchema = createMeasurementSchema(-90, 90);
export const longitudeSchema = createMeasurementSchema(-180, 180);
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** An instant in a response. */
export const timestampSchema = z.iso.datetime();

/** An instant in a request, parsed to a Date. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('2200-01-01')));

/** Wraps a number schema for a query parameter, which arrives as a string. */
export function createQueryNumberSchema(numberSchema) {
  return z.preprocess(text => (text === '' ? text : Number(text)), numberSchema);
}

export const positionQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

/** A refinement that requires all of the optional parameters `keys`, or none of them. */
export function requireAllOrNone(keys) {
  return (query, context) => {
    const missingKeys = keys.filter(key => query[key] === undefined);
    if (missingKeys.length > 0 && missingKeys.length < keys.length) {
      const message = `Send all or none of ${keys.join(', ')}`;
      context.addIssue({ code: 'custom', path: [missingKeys[0]], message });
    }
  };
}

/** User-entered text. It is trimmed, and its length is counted in Unicode code points. */
export function createTextSchema({ minLength = 0, maxLength, isMultiline = false }) {
  const forbiddenPattern = isMultiline ? /(?![\t\n\r])[\p{Cc}\p{Cs}]/u : /[\p{Cc}\p{Cs}]/u;
  return z
    .string()
    .trim()
    .refine(
      text => !forbiddenPattern.test(text),
      'Must hold no control character or lone surrogate',
    )
    .refine(text => [...text].length >= minLength, `Must have at least ${minLength} characters`)
    .refine(text => [...text].length <= maxLength, `Must have at most ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

export function hasVisibleCharacter(text) {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

export function createSetSchema(itemSchema, maxItemCount) {
  return z
    .array(itemSchema)
    .max(maxItemCount)
    .refine(items => new Set(items).size === items.length, 'Must not repeat an item');
}

/** The `cursor` and `limit` parameters. `cursor` is parsed to the sort key in `sortKeySchema`. */
export function createPageQuerySchema(sortKeySchema) {
  return z.object({
    cursor: z.string().max(500).transform(decodeCursor).pipe(sortKeySchema).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  });
}

/** For a list that is sorted by an instant, and then by id. */
export const timestampPageQuerySchema = createPageQuerySchema(
  z.object({ timestamp: dateTimeSchema, id: idSchema }),
);

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string('Send an Idempotency-Key header of 1 to 128 characters with every write')
    .min(1)
    .max(128),
});

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    conflictingId: idSchema.optional().describe('The stored record that a 409 refers to'),
  })
  .meta({ id: 'ApiError' });
