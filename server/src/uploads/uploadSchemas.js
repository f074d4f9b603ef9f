import { newActivitySchema } from '../schemas/activitySchemas.js';
import {
  curatedRouteChangesSchema,
  newCuratedRouteSchema,
} from '../schemas/curatedRouteSchemas.js';
import { photoUploadSchema } from '../schemas/photoSchemas.js';
import { newRouteSchema, routeSourceSchema } from '../schemas/routeSchemas.js';

/** Holds the 100,000 coordinates of the longest route, at up to 100 bytes each. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** The schemas of bodies that can hold trackpoints or a photo. A worker's task names one by index. */
export const UPLOAD_SCHEMAS = [
  newActivitySchema,
  routeSourceSchema,
  newRouteSchema,
  newCuratedRouteSchema,
  curatedRouteChangesSchema,
  photoUploadSchema,
];
