import { idParamsSchema } from '../schemas/commonSchemas.js';
import {
  adminRouteListQuerySchema,
  adminRoutePageSchema,
  adminRouteSchema,
  curatedRouteChangesSchema,
  curatedRouteListQuerySchema,
  curatedRoutePageSchema,
  newCuratedRouteSchema,
  traceRequestSchema,
} from '../schemas/curatedRouteSchemas.js';
import { routeLineSchema, viewedRouteSchema } from '../schemas/routeSchemas.js';
import {
  getCuratedRoute,
  listAdminRoutes,
  listCuratedRoutes,
} from '../services/routes/curatedRoutes.js';
import {
  createCuratedRoute,
  deleteCuratedRoute,
  editCuratedRoute,
  getAdminRoute,
  previewCuratedRouteTrace,
} from '../services/routes/routeCuration.js';
import { defineOperation } from './defineOperation.js';

export const curatedRouteOperations = [
  defineOperation({
    operationId: 'listCuratedRoutes',
    method: 'get',
    path: '/v1/curated-routes',
    tag: 'CuratedRoutes',
    summary: 'List published curated routes. Answers 403 to a profile outside JP',
    query: curatedRouteListQuerySchema,
    response: curatedRoutePageSchema,
    handle: ({ database, user, language, query, now }) =>
      listCuratedRoutes(database, { user, language, query, now }),
  }),
  defineOperation({
    operationId: 'getCuratedRoute',
    method: 'get',
    path: '/v1/curated-routes/{id}',
    tag: 'CuratedRoutes',
    summary: 'Read a published curated route. Answers 403 to a profile outside JP',
    params: idParamsSchema,
    response: viewedRouteSchema,
    handle: ({ database, user, language, params, now }) =>
      getCuratedRoute(database, { routeId: params.id, user, language, now }),
  }),
  defineOperation({
    operationId: 'listAdminRoutes',
    method: 'get',
    path: '/v1/admin/curated-routes',
    tag: 'CuratedRoutes',
    summary: 'List curated routes, drafts included',
    access: 'curator',
    query: adminRouteListQuerySchema,
    response: adminRoutePageSchema,
    handle: ({ database, language, query }) => listAdminRoutes(database, { language, query }),
  }),
  defineOperation({
    operationId: 'createCuratedRoute',
    method: 'post',
    path: '/v1/admin/curated-routes',
    tag: 'CuratedRoutes',
    summary: 'Create a curated route, as a draft unless isPublished is true',
    access: 'curator',
    body: newCuratedRouteSchema,
    status: 201,
    response: adminRouteSchema,
    handle: ({ transaction, roadRouter, trackPool, user, body, now }) =>
      createCuratedRoute({ transaction, roadRouter, trackPool }, { user, body, now }),
  }),
  defineOperation({
    operationId: 'getAdminRoute',
    method: 'get',
    path: '/v1/admin/curated-routes/{id}',
    tag: 'CuratedRoutes',
    summary: 'Read a curated route in both languages',
    access: 'curator',
    params: idParamsSchema,
    response: adminRouteSchema,
    handle: ({ database, params }) => getAdminRoute(database, params.id),
  }),
  defineOperation({
    operationId: 'updateCuratedRoute',
    method: 'patch',
    path: '/v1/admin/curated-routes/{id}',
    tag: 'CuratedRoutes',
    summary: 'Edit, publish or unpublish a curated route, or replace its line',
    access: 'curator',
    params: idParamsSchema,
    body: curatedRouteChangesSchema,
    response: adminRouteSchema,
    handle: ({ transaction, roadRouter, trackPool, user, params, body, now }) =>
      editCuratedRoute(
        { transaction, roadRouter, trackPool },
        { routeId: params.id, user, changes: body, now },
      ),
  }),
  defineOperation({
    operationId: 'previewCuratedRouteTrace',
    method: 'post',
    path: '/v1/admin/curated-routes/{id}/trace-preview',
    tag: 'CuratedRoutes',
    summary: 'Compute the exact track that shouldTrace would give to an overview',
    access: 'curator',
    isReadOnly: true,
    rateLimit: { name: 'tracePreview', maxCount: 30, windowS: 60 },
    params: idParamsSchema,
    body: traceRequestSchema,
    response: routeLineSchema,
    handle: ({ database, roadRouter, params, body }) =>
      previewCuratedRouteTrace({ database, roadRouter }, { ...body, routeId: params.id }),
  }),
  defineOperation({
    operationId: 'deleteCuratedRoute',
    method: 'delete',
    path: '/v1/admin/curated-routes/{id}',
    tag: 'CuratedRoutes',
    summary: 'Delete a curated route. Rides keep their copies',
    access: 'curator',
    params: idParamsSchema,
    handle: ({ transaction, params, now }) =>
      deleteCuratedRoute(transaction, { routeId: params.id, now }),
  }),
];
