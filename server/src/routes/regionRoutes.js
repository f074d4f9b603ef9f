import { z } from 'zod';
import { listAreas, listCountries } from '../geodata/regions.js';
import { createPageSchema } from '../schemas/commonSchemas.js';
import { areaSchema, countryCodeSchema, countrySchema } from '../schemas/regionSchemas.js';
import { defineOperation } from './defineOperation.js';

export const regionOperations = [
  defineOperation({
    operationId: 'listCountries',
    method: 'get',
    path: '/v1/countries',
    tag: 'Regions',
    summary: 'List every country, in one page',
    response: createPageSchema(countrySchema),
    handle: ({ language }) => ({ items: listCountries(language), nextCursor: null }),
  }),
  defineOperation({
    operationId: 'listAreas',
    method: 'get',
    path: '/v1/countries/{countryCode}/areas',
    tag: 'Regions',
    summary: "List a country's prefectures or states with their centres, in one page",
    params: z.object({ countryCode: countryCodeSchema }),
    response: createPageSchema(areaSchema),
    handle: async ({ params, language }) => ({
      items: await listAreas(params.countryCode, language),
      nextCursor: null,
    }),
  }),
];
