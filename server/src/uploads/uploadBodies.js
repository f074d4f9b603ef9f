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

// Each `maxInlineBytes` holds some 15,000 points, which take less time than starting a process.
const RECORDING = { replacePoints: replaceSegments, maxInlineBytes: 384 * 1024 };
const ROUTE = { replacePoints: replaceCoordinates, maxInlineBytes: 1024 * 1024 };
const CURATED_ROUTE = { ...ROUTE, replacePoints: replaceLineCoordinates };

/**
 * The request bodies that can hold a whole track, by operationId. One of over `maxInlineBytes` is
 * read in a track process. `replacePoints` swaps its points for what is computed from them, so that
 * they never reach the server process.
 */
export const UPLOAD_BODIES = {
  createActivity: { ...RECORDING, schema: newActivitySchema },
  previewRouteSource: { ...ROUTE, schema: routeSourceSchema },
  createRoute: { ...ROUTE, schema: newRouteSchema },
  createCuratedRoute: { ...CURATED_ROUTE, schema: newCuratedRouteSchema },
  updateCuratedRoute: { ...CURATED_ROUTE, schema: curatedRouteChangesSchema },
};

/** Validates `json`, and returns the `body` that the operation's handler receives. */
export function parseUploadBody(operationId, json) {
  const { schema, replacePoints } = UPLOAD_BODIES[operationId];
  return replacePoints(parseInput(schema, json));
}

export function replaceSegments({ segments, ...fields }) {
  return segments ? { ...fields, track: buildActivityTrack(segments) } : fields;
}

export function replaceCoordinates({ coordinates, ...fields }) {
  return coordinates
    ? { ...fields, fileLine: buildRouteFromFile({ ...fields, coordinates }) }
    : fields;
}

function replaceLineCoordinates(body) {
  return body.line ? { ...body, line: replaceCoordinates(body.line) } : body;
}
