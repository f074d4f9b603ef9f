import { createPageSchema, positionQuerySchema } from '../schemas/commonSchemas.js';
import {
  locationLabelSchema,
  locationSchema,
  locationSearchQuerySchema,
} from '../schemas/locationSchemas.js';
import { describePosition } from '../services/locations/describePosition.js';
import { searchLocations } from '../services/locations/searchLocations.js';
import { defineOperation } from './defineOperation.js';

const LOCATION_RATE_LIMIT = { name: 'locations', maxCount: 600, windowS: 60, isPerProcess: true };

export const locationOperations = [
  defineOperation({
    operationId: 'searchLocations',
    method: 'get',
    path: '/v1/locations',
    tag: 'Locations',
    summary: 'Find the best matches for a name, address or Japanese postal code, in one page',
    query: locationSearchQuerySchema,
    response: createPageSchema(locationSchema),
    rateLimit: LOCATION_RATE_LIMIT,
    handle: async ({ database, query: { lat, lon, ...search }, language }) => {
      const position = lat === undefined ? null : { lat, lon };
      const items = await searchLocations(database, { ...search, position, language });
      return { items, nextCursor: null };
    },
  }),
  defineOperation({
    operationId: 'getLocationLabel',
    method: 'get',
    path: '/v1/locations/label',
    tag: 'Locations',
    summary: 'Label a dropped pin from what is near it',
    query: positionQuerySchema,
    response: locationLabelSchema,
    rateLimit: LOCATION_RATE_LIMIT,
    handle: ({ database, query, language }) =>
      describePosition(database, { position: query, language }),
  }),
];
