import { routePreviewRequestSchema, routePreviewSchema } from '../schemas/routePreviewSchemas.js';
import { previewRoute } from '../services/routing/previewRoute.js';
import { defineOperation } from './defineOperation.js';

export const routePreviewOperations = [
  defineOperation({
    operationId: 'createRoutePreview',
    method: 'post',
    path: '/v1/route-previews',
    tag: 'Routes',
    summary: 'Join waypoints along roads, or by straight legs where there are none',
    body: routePreviewRequestSchema,
    response: routePreviewSchema,
    isReadOnly: true,
    rateLimit: { name: 'routePreview', maxCount: 240, windowS: 60 },
    handle: ({ roadRouter, body }) => previewRoute(roadRouter, body.waypoints),
  }),
];
