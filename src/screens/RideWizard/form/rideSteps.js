import { z } from 'zod';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../../data/generated/fieldLimits';
import { i18n } from '../../../i18n/i18n';

export const RIDE_LIMITS = FIELD_LIMITS.createRide;

function translateError(name) {
  return { error: () => i18n.t(`wizard:errors.${name}`) };
}

/**
 * The wizard's pages, each with the schemas of its fields. Several make up step 5. Next and Back
 * skip an optional page.
 */
export const RIDE_STEPS = [
  {
    name: 'title',
    number: 1,
    shape: {
      title: createTextSchema(RIDE_LIMITS.title),
      description: createTextSchema(RIDE_LIMITS.description),
    },
  },
  {
    name: 'start',
    number: 2,
    shape: {
      startAt: z
        .string()
        .refine(startAt => Date.parse(startAt) > Date.now(), translateError('pastStart')),
    },
  },
  {
    name: 'route',
    number: 3,
    shape: {
      hasRoute: z.literal(true, translateError('noRoute')),
      stops: z.array(z.looseObject({})).max(RIDE_LIMITS.stops.maxItems),
    },
  },
  {
    name: 'meeting',
    number: 4,
    shape: {
      meetingPoint: z.looseObject({}, translateError('noMeetingPoint')),
      meetLabel: createTextSchema(RIDE_LIMITS.meetLabel),
    },
  },
  {
    name: 'pace',
    number: 5,
    shape: {
      paceBand: z.object({ minKmh: z.number(), maxKmh: z.number() }),
      capacity: z.int().min(RIDE_LIMITS.capacity.minimum).max(RIDE_LIMITS.capacity.maximum),
      visibility: z.enum(RIDE_LIMITS.visibility.enum),
    },
  },
  {
    name: 'extras',
    number: 5,
    isOptional: true,
    shape: {
      isWeekly: z.boolean(),
      tags: z.array(z.string()),
      bring: z.array(z.string()),
      weatherCallLeadMinutes: z.int().nullable(),
    },
  },
  {
    name: 'invitees',
    number: 5,
    shape: { invitees: z.array(z.looseObject({})).max(RIDE_LIMITS.inviteeIds.maxItems) },
  },
  { name: 'preview', number: 5, shape: {} },
];

export const STEP_COUNT = RIDE_STEPS.at(-1).number;

const FIELD_NAMES_BY_API_PATH = {
  routeId: 'hasRoute',
  meetLat: 'meetingPoint',
  meetLon: 'meetingPoint',
  paceMinKmh: 'paceBand',
  paceMaxKmh: 'paceBand',
  inviteeIds: 'invitees',
};
const ROUTE_ERROR_CODES = ['ROUTE_NOT_FOUND', 'REGION_UNAVAILABLE'];

export function createStepsSchema(steps) {
  return z.object(Object.assign({}, ...steps.map(step => step.shape)));
}

/** The earliest step that has one of `fieldNames`, or undefined. */
export function findStepWithField(fieldNames) {
  return RIDE_STEPS.find(step => fieldNames.some(fieldName => fieldName in step.shape));
}

/** The form field that an API error is about, or undefined. */
export function findRefusedFieldName({ code, details }) {
  const path = ROUTE_ERROR_CODES.includes(code) ? 'routeId' : details?.[0]?.path.split('.')[0];
  return FIELD_NAMES_BY_API_PATH[path] ?? path;
}
