import { idParamsSchema } from '../schemas/commonSchemas.js';
import {
  exportedFileSchema,
  routeChangesSchema,
  routeDetailSchema,
  routeLineSchema,
  routeListQuerySchema,
  routePageSchema,
  viewedRouteSchema,
} from '../schemas/routeSchemas.js';
import { exportRouteGpx } from '../services/routes/exportRouteGpx.js';
import { getRoute } from '../services/routes/routeAccess.js';
import {
  deleteSavedRoute,
  listSavedRoutes,
  previewRouteSource,
  saveRoute,
  updateSavedRoute,
} from '../services/routes/savedRoutes.js';
import { defineOperation, defineUploadOperation } from './defineOperation.js';

export const routeOperations = [
  defineUploadOperation({
    operationId: 'previewRouteSource',
    method: 'post',
    path: '/v1/routes/preview',
    tag: 'Routes',
    summary: 'Compute the line that a file, a drawing or an activity would be saved as',
    isReadOnly: true,
    rateLimit: { name: 'routeSourcePreview', maxCount: 120, windowS: 60 },
    response: routeLineSchema,
    handle: ({ database, roadRouter, trackPool, user, body, track }) =>
      previewRouteSource(
        { database, roadRouter, trackPool },
        { userId: user.id, source: body, track },
      ),
  }),
  defineUploadOperation({
    operationId: 'createRoute',
    method: 'post',
    path: '/v1/routes',
    tag: 'Routes',
    summary: 'Save a route from coordinates, drawn waypoints or an activity',
    status: 201,
    rateLimit: { name: 'routeCreation', maxCount: 600, windowS: 3600 },
    response: routeDetailSchema,
    handle: ({ transaction, roadRouter, trackPool, user, body, track, now }) =>
      saveRoute({ transaction, roadRouter, trackPool }, { user, body, track, now }),
  }),
  defineOperation({
    operationId: 'listRoutes',
    method: 'get',
    path: '/v1/routes',
    tag: 'Routes',
    summary: "List the rider's saved routes, newest first",
    query: routeListQuerySchema,
    response: routePageSchema,
    handle: ({ database, user, query }) => listSavedRoutes(database, { ...query, userId: user.id }),
  }),
  defineOperation({
    operationId: 'getRoute',
    method: 'get',
    path: '/v1/routes/{id}',
    tag: 'Routes',
    summary: "Read a saved route, a curated route or a visible ride's route",
    params: idParamsSchema,
    response: viewedRouteSchema,
    handle: ({ database, user, language, params, now }) =>
      getRoute(database, { routeId: params.id, user, language, now }),
  }),
  defineOperation({
    operationId: 'exportRouteGpx',
    method: 'get',
    path: '/v1/routes/{id}/gpx',
    tag: 'Routes',
    summary: 'Export a route as GPX 1.1',
    params: idParamsSchema,
    response: exportedFileSchema,
    handle: ({ database, user, language, params }) =>
      exportRouteGpx(database, { routeId: params.id, user, language }),
  }),
  defineOperation({
    operationId: 'updateRoute',
    method: 'patch',
    path: '/v1/routes/{id}',
    tag: 'Routes',
    summary: 'Rename a saved route, or enter its climbing',
    params: idParamsSchema,
    body: routeChangesSchema,
    response: routeDetailSchema,
    handle: ({ transaction, user, params, body }) =>
      updateSavedRoute(transaction, { routeId: params.id, userId: user.id, changes: body }),
  }),
  defineOperation({
    operationId: 'deleteRoute',
    method: 'delete',
    path: '/v1/routes/{id}',
    tag: 'Routes',
    summary: 'Delete a saved route. Rides keep their copies',
    params: idParamsSchema,
    handle: ({ transaction, user, params }) =>
      deleteSavedRoute(transaction, { routeId: params.id, userId: user.id }),
  }),
];
