import { buildActivityTrack } from '../domain/activityTrack.js';
import { buildRouteFromFile } from '../domain/trackRoute.js';
import { newActivitySchema } from '../schemas/activitySchemas.js';
import {
  curatedRouteChangesSchema,
  newCuratedRouteSchema,
} from '../schemas/curatedRouteSchemas.js';
import { parseInput } from '../schemas/parseInput.js';
import { photoUploadSchema } from '../schemas/photoSchemas.js';
import { newRouteSchema, routeSourceSchema } from '../schemas/routeSchemas.js';
import { encodePhoto } from './encodePhoto.js';

/** Holds the 100,000 coordinates of the longest route, at up to 100 bytes each. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const buildRecordingTrack = body => body.segments && buildActivityTrack(body.segments);
export const buildRouteTrack = source => source.coordinates && buildRouteFromFile(source);
const buildCuratedRouteTrack = body => body.line && buildRouteTrack(body.line);
const buildUploadedPhoto = body => encodePhoto(Buffer.from(body.base64, 'base64'));

/** The request bodies that can hold trackpoints or a photo, by operationId. */
export const UPLOAD_BODIES = {
  createActivity: { schema: newActivitySchema, buildTrack: buildRecordingTrack },
  previewRouteSource: { schema: routeSourceSchema, buildTrack: buildRouteTrack },
  createRoute: { schema: newRouteSchema, buildTrack: buildRouteTrack },
  createCuratedRoute: { schema: newCuratedRouteSchema, buildTrack: buildCuratedRouteTrack },
  updateCuratedRoute: { schema: curatedRouteChangesSchema, buildTrack: buildCuratedRouteTrack },
  updatePhoto: { schema: photoUploadSchema, buildPhoto: buildUploadedPhoto },
};

/** Resolves to the validated `body`, and to the `track` or `photoJpeg` computed from it. */
export async function parseUploadBody(operationId, json) {
  const { schema, buildTrack, buildPhoto } = UPLOAD_BODIES[operationId];
  const body = parseInput(schema, json);
  return { body, track: buildTrack?.(body), photoJpeg: await buildPhoto?.(body) };
}
