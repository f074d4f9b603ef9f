import { homeSchema } from '../schemas/homeSchemas.js';
import { getHome } from '../services/home/getHome.js';
import { defineOperation } from './defineOperation.js';

export const homeOperations = [
  defineOperation({
    operationId: 'getHome',
    method: 'get',
    path: '/v1/home',
    tag: 'Home',
    summary: 'Get the first page of each list on Home, with the recommendations sorted by verdict',
    response: homeSchema,
    handle: ({ database, user, language, publicUrl, now }) =>
      getHome(database, { user, language, publicUrl, now }),
  }),
];
