import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

const DEFAULT_PACE_BAND = { minKmh: 20, maxKmh: 24 };
const DEFAULT_CAPACITY = 8;

const formValuesSchema = z.looseObject({
  title: z.string().catch(''),
  description: z.string().catch(''),
  startAt: z.string().catch(() => new Date().toISOString()),
  // The phone's, until a meeting point has been looked up.
  timeZone: z.string().catch('UTC'),
  hasRoute: z.boolean().catch(false),
  // Each is a stop of the API with its `lat` and `lon`, on the route `stopsRouteId`.
  stops: z
    .array(z.looseObject({ distanceKm: z.number(), lat: z.number(), lon: z.number() }))
    .catch([]),
  stopsRouteId: z.string().nullable().catch(null),
  meetingPoint: z.looseObject({ lat: z.number(), lon: z.number() }).nullable().catch(null),
  meetLabel: z.string().catch(''),
  // Follows the organiser's forecast until `isPaceChosen`.
  paceBand: z.object({ minKmh: z.number(), maxKmh: z.number() }).catch(DEFAULT_PACE_BAND),
  isPaceChosen: z.boolean().catch(false),
  capacity: z.int().catch(DEFAULT_CAPACITY),
  visibility: z.string().catch('public'),
  isWeekly: z.boolean().catch(false),
  tags: z.array(z.string()).catch([]),
  bring: z.array(z.string()).catch([]),
  weatherCallLeadMinutes: z.int().nullable().catch(null),
  // The ride that is ridden again, whose riders are offered as invitees.
  previousRideId: z.string().optional().catch(undefined),
  invitees: z.array(z.looseObject({ userId: z.string() })).catch([]),
});

/** The route step's state, with an editor source and a stored route's id for each mode. */
const routeChoiceSchema = z.looseObject({
  mode: z.string().catch('draw'),
  sources: z.looseObject({}).catch({}),
  routeIds: z.record(z.string(), z.string()).catch({}),
});

/** @typedef {z.infer<typeof rideDraftSchema>} RideDraft */
export const rideDraftSchema = z.looseObject({
  // The id that the ride gets when it is published.
  rideId: z.string().catch(() => generateUuid()),
  // Whether it was sent for publishing without a response.
  isUnconfirmed: z.boolean().catch(false),
  stepName: z.string().catch('title'),
  values: formValuesSchema.catch(() => formValuesSchema.parse({})),
  route: routeChoiceSchema.catch(() => routeChoiceSchema.parse({})),
});
