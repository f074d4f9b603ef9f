import { buildActivityTrack } from '../domain/activityTrack.js';
import { buildRouteFromFile } from '../domain/trackRoute.js';
import { newActivitySchema } from '../schemas/activitySchemas.js';
import {
  curatedRouteChangesSchema,
  newCuratedRouteSchema,
} from '../schemas/curatedRouteSchemas.js';
import { parseInput } from '../schemas/parseInput.js';
import { newRouteSchema, routeSourceSchema } from '../schemas/routeSchemas.js';

/** Holds the 100,000 coordinates of the longest route, at up to 100 bytes each. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const buildRecordingTrack = body => body.segments && buildActivityTrack(body.segments);
export const buildRouteTrack = source => source.coordinates && buildRouteFromFile(source);
const buildCuratedRouteTrack = body => body.line && buildRouteTrack(body.line);

/** The request bodies that can hold trackpoints, by operationId. */
export const UPLOAD_BODIES = {
  createActivity: { schema: newActivitySchema, buildTrack: buildRecordingTrack },
  previewRouteSource: { schema: routeSourceSchema, buildTrack: buildRouteTrack },
  createRoute: { schema: newRouteSchema, buildTrack: buildRouteTrack },
  createCuratedRoute: { schema: newCuratedRouteSchema, buildTrack: buildCuratedRouteTrack },
  updateCuratedRoute: { schema: curatedRouteChangesSchema, buildTrack: buildCuratedRouteTrack },
};

/** Returns the validated `body`, and the `track` computed from its points if it has any. */
export function parseUploadBody(operationId, json) {
  const { schema, buildTrack } = UPLOAD_BODIES[operationId];
  const body = parseInput(schema, json);
  return { body, track: buildTrack(body) };
}
