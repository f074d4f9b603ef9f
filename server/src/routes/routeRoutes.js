import { idParamsSchema } from '../schemas/commonSchemas.js';
import {
  bookmarkedRouteListSchema,
  exportedFileSchema,
  newRouteSchema,
  newRouteVariantSchema,
  routeChangesSchema,
  routeDetailSchema,
  routeLineSchema,
  routeListQuerySchema,
  routePageSchema,
  routeSourceSchema,
  viewedRouteSchema,
} from '../schemas/routeSchemas.js';
import { createRouteVariant } from '../services/routes/createRouteVariant.js';
import { exportRouteGpx } from '../services/routes/exportRouteGpx.js';
import { getRoute } from '../services/routes/routeAccess.js';
import {
  bookmarkRoute,
  listBookmarkedRoutes,
  unbookmarkRoute,
} from '../services/routes/routeBookmarks.js';
import {
  deleteSavedRoute,
  listSavedRoutes,
  previewRouteSource,
  saveRoute,
  updateSavedRoute,
} from '../services/routes/savedRoutes.js';
import { defineOperation } from './defineOperation.js';

const CREATION_RATE_LIMIT = { name: 'routeCreation', maxCount: 600, windowS: 3600 };

export const routeOperations = [
  defineOperation({
    operationId: 'previewRouteSource',
    method: 'post',
    path: '/v1/routes/preview',
    tag: 'Routes',
    summary: 'Compute the line that a file, a drawing or an activity would be saved as',
    isReadOnly: true,
    rateLimit: { name: 'routeSourcePreview', maxCount: 120, windowS: 60 },
    body: routeSourceSchema,
    response: routeLineSchema,
    handle: ({ database, roadRouter, trackPool, user, body }) =>
      previewRouteSource({ database, roadRouter, trackPool }, { userId: user.id, source: body }),
  }),
  defineOperation({
    operationId: 'createRoute',
    method: 'post',
    path: '/v1/routes',
    tag: 'Routes',
    summary: 'Save a route from coordinates, drawn waypoints or an activity',
    body: newRouteSchema,
    status: 201,
    rateLimit: CREATION_RATE_LIMIT,
    response: routeDetailSchema,
    handle: ({ transaction, roadRouter, trackPool, user, body, now }) =>
      saveRoute({ transaction, roadRouter, trackPool }, { user, body, now }),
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
  defineOperation({
    operationId: 'createRouteVariant',
    method: 'post',
    path: '/v1/routes/{id}/variants',
    tag: 'Routes',
    summary: 'Store a route reversed, or out and back, as a draft for a ride',
    status: 201,
    rateLimit: CREATION_RATE_LIMIT,
    params: idParamsSchema,
    body: newRouteVariantSchema,
    response: routeDetailSchema,
    handle: ({ transaction, user, params, body, now }) =>
      createRouteVariant(transaction, { routeId: params.id, user, options: body, now }),
  }),
  defineOperation({
    operationId: 'listBookmarkedRoutes',
    method: 'get',
    path: '/v1/route-bookmarks',
    tag: 'Routes',
    summary: "List all of the rider's bookmarked routes. Answers 403 to a profile outside JP",
    response: bookmarkedRouteListSchema,
    handle: ({ database, user, language }) => listBookmarkedRoutes(database, { user, language }),
  }),
  defineOperation({
    operationId: 'bookmarkRoute',
    method: 'put',
    path: '/v1/curated-routes/{id}/bookmark',
    tag: 'Routes',
    summary: 'Bookmark a published curated route. Answers 403 to a profile outside JP',
    params: idParamsSchema,
    handle: ({ transaction, user, params, now }) =>
      bookmarkRoute(transaction, { routeId: params.id, user, now }),
  }),
  defineOperation({
    operationId: 'unbookmarkRoute',
    method: 'delete',
    path: '/v1/curated-routes/{id}/bookmark',
    tag: 'Routes',
    summary: 'Remove a bookmark, if there is one',
    params: idParamsSchema,
    handle: ({ transaction, user, params }) =>
      unbookmarkRoute(transaction, { routeId: params.id, user }),
  }),
];
