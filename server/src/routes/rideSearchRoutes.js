import { ridePageSchema } from '../schemas/rideSchemas.js';
import {
  myRideQuerySchema,
  recommendationPageSchema,
  recommendationQuerySchema,
  ridePinQuerySchema,
  ridePinsSchema,
  rideQuerySchema,
  rideSearchPageSchema,
} from '../schemas/rideSearchSchemas.js';
import { listRidePins, listRides } from '../services/matching/discoverRides.js';
import { listRecommendations } from '../services/matching/listRecommendations.js';
import { listMyRides } from '../services/rides/listMyRides.js';
import { loadViewer } from '../services/rides/loadViewer.js';
import { defineOperation } from './defineOperation.js';

/** A read whose service, `search`, takes the rider as a `Viewer`. */
function defineRideSearch({ search, ...operation }) {
  return defineOperation({
    method: 'get',
    tag: 'Rides',
    ...operation,
    async handle({ database, user, query: { lat, lon, ...query }, now }) {
      const viewer = await loadViewer(database, { user, position: { lat, lon }, now });
      return search(database, { viewer, query });
    },
  });
}

export const rideSearchOperations = [
  defineRideSearch({
    operationId: 'listRecommendations',
    path: '/v1/recommendations',
    summary: 'List joinable rides in the travel radius that score 60 or more',
    query: recommendationQuerySchema,
    response: recommendationPageSchema,
    search: listRecommendations,
  }),
  defineRideSearch({
    operationId: 'listRides',
    path: '/v1/rides',
    summary: 'Search the visible upcoming rides',
    query: rideQuerySchema,
    response: rideSearchPageSchema,
    search: listRides,
  }),
  defineRideSearch({
    operationId: 'listRidePins',
    path: '/v1/ride-pins',
    summary: 'List the meeting points of the 300 soonest rides that pass the filters',
    query: ridePinQuerySchema,
    response: ridePinsSchema,
    search: listRidePins,
  }),
  defineRideSearch({
    operationId: 'listMyRides',
    path: '/v1/me/rides',
    summary: "List the rider's upcoming rides, open invitations, or past and cancelled rides",
    query: myRideQuerySchema,
    response: ridePageSchema,
    search: listMyRides,
  }),
];
