import { idParamsSchema } from '../schemas/commonSchemas.js';
import { photoSchema } from '../schemas/photoSchemas.js';
import {
  riderDetailSchema,
  riderSearchQuerySchema,
  riderSearchResultSchema,
  similarRiderListSchema,
  similarRiderQuerySchema,
} from '../schemas/riderSchemas.js';
import { getRider } from '../services/friends/getRider.js';
import { listSimilarRiders } from '../services/friends/listSimilarRiders.js';
import { searchRiders } from '../services/friends/searchRiders.js';
import { getPhoto } from '../services/profile/photos.js';
import { defineOperation } from './defineOperation.js';

export const riderOperations = [
  defineOperation({
    operationId: 'searchRiders',
    method: 'get',
    path: '/v1/riders',
    tag: 'Riders',
    summary: 'Find riders by display name, friends first',
    query: riderSearchQuerySchema,
    response: riderSearchResultSchema,
    handle: ({ database, user, query, language, now }) =>
      searchRiders(database, { ...query, area: user.area }, { userId: user.id, language, now }),
  }),
  defineOperation({
    operationId: 'listSimilarRiders',
    method: 'get',
    path: '/v1/similar-riders',
    tag: 'Riders',
    summary: 'List nearby riders with a similar pace and habits, most alike first',
    query: similarRiderQuerySchema,
    response: similarRiderListSchema,
    handle: ({ database, user, query, language, now }) =>
      listSimilarRiders(database, { ...query, user }, { userId: user.id, language, now }),
  }),
  defineOperation({
    operationId: 'getRider',
    method: 'get',
    path: '/v1/riders/{id}',
    tag: 'Riders',
    summary: "Read a rider's public page",
    params: idParamsSchema,
    response: riderDetailSchema,
    handle: ({ database, user, params, language, now }) =>
      getRider(database, { riderId: params.id, user, language, now }),
  }),
  defineOperation({
    operationId: 'getPhoto',
    method: 'get',
    path: '/v1/photos/{id}',
    tag: 'Riders',
    summary: 'Read the photo of a rider whose page the caller may see',
    params: idParamsSchema,
    response: photoSchema,
    handle: ({ database, user, params }) =>
      getPhoto(database, { photoId: params.id, userId: user.id }),
  }),
];
